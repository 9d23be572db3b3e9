import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';

/** The capture group makes `split` return the matches at the odd indices. */
const STYLED_PART_PATTERN = /(-?\d+\.\d{5}, -?\d+\.\d{5}|https:\S+)/;

export function MessageBubble({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().bubble}>{children}</View>;
}

function renderPart(part: string, index: number): ReactNode {
  if (index % 2 === 0) return part;
  const isLink = part.startsWith('https:');
  return (
    <AppText key={index} variant={isLink ? 'label' : 'section'} color={isLink ? 'ghost' : 'text'}>
      {part}
    </AppText>
  );
}

/** Shows the whole text of an SMS, selectable, with its coordinates and its link set off. */
export function MessagePreview({ message }: { message: string }): ReactElement {
  return (
    <MessageBubble>
      <AppText selectable>{message.split(STYLED_PART_PATTERN).map(renderPart)}</AppText>
    </MessageBubble>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
