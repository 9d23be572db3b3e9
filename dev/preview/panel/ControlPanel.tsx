import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { Card } from '../../../src/components/Card';
import { SPACING } from '../../../src/theme/tokens';
import { resetPreview } from '../launchPreview';
import { AthleteCard } from './AthleteCard';
import { Chip, ChipRow } from './Chip';
import { FaultsCard } from './FaultsCard';
import { OutputCard } from './OutputCard';
import type { PanelProps } from './PanelProps';

export function ControlPanel({ preview }: PanelProps): ReactElement {
  return (
    <ScrollView role="region" aria-label="Preview controls" contentContainerStyle={styles.content}>
      <AppText variant="heading" role="heading">
        Preview controls
      </AppText>
      <Card>
        <ChipRow label="Reset to">
          <Chip label="Fresh install" onPress={() => void resetPreview('empty')} />
          <Chip label="Sample data" onPress={() => void resetPreview('sample')} />
          <Chip label="1,000 tracks" onPress={() => void resetPreview('large')} />
        </ChipRow>
      </Card>
      <AthleteCard preview={preview} />
      <FaultsCard preview={preview} />
      <OutputCard preview={preview} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.lg },
});
