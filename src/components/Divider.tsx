import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/useTheme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
}));
