import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useImportControls, useImportState, useStartImport } from '../../hooks/useImport';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { ActivityStep } from './ActivityStep';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { createListItems } from './listItems';
import { MergedBanner, RepeatOffer } from './RepeatOffer';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const state = useImportState();
  const controls = useImportControls();
  useEffect(
    () => navigation.addListener('beforeRemove', () => controls.cancelImport()),
    [navigation, controls],
  );

  const header = <StackHeader title="Import GPX" isDismissible />;
  if (state.question) {
    return (
      <ActivityStep
        key={state.results.length}
        header={header}
        question={state.question}
        hasRemainingFiles={state.fileNames.length > state.results.length + 1}
      />
    );
  }

  const footer =
    state.phase === 'finished' ? (
      <ResultButtons onDone={() => navigation.goBack()} />
    ) : (
      <Button label="Cancel" variant="secondary" onPress={() => controls.cancelImport()} />
    );
  const items = createListItems(state);
  if (items.length === 1 && items[0].kind === 'failed') {
    const { title, reason, fileName } = items[0];
    return (
      <Screen footer={footer}>
        {header}
        <ScreenScrollView>
          <EmptyState
            illustration={<IconBadge icon="file-alert-outline" tone="danger" size={96} />}
            title={title}
            message={reason}
          >
            <Banner
              tone="neutral"
              icon="file-outline"
              title={fileName}
              message="Your tracks are unchanged."
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      {header}
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <ImportRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportSummary state={state} />
            <ErrorBanner title="Something went wrong" error={state.error} />
            {state.mergedGroups.map((group) => (
              <MergedBanner key={group.target.id} group={group} />
            ))}
            {state.offers.map((group) => (
              <RepeatOffer key={group.target.id} group={group} />
            ))}
          </View>
        }
      />
    </Screen>
  );
}

function ResultButtons({ onDone }: { onDone: () => void }): ReactElement {
  const startImport = useStartImport();
  const { results, offers } = useImportState();
  if (results.some(({ status }) => status === 'imported')) {
    return (
      <Button label="Done" variant={offers.length > 0 ? 'secondary' : 'primary'} onPress={onDone} />
    );
  }
  return (
    <>
      <Button label="Choose another file" icon="folder-open-outline" onPress={startImport} />
      <Button label="Done" variant="plain" isCompact onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
