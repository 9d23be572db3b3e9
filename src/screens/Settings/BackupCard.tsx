import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { type Transfer, useCreateBackup, useRestoreBackup } from '../../hooks/useBackup';
import { RestoreResultSheet } from './RestoreResultSheet';

export function BackupCard(): ReactElement {
  const backup = useCreateBackup();
  const restore = useRestoreBackup();
  return (
    <Card title="Backup">
      <AppText color="muted">
        Your tracks live only on this phone. Keep a backup file somewhere else.
      </AppText>
      <View>
        <ListRow
          label="Create backup"
          title="Create backup"
          subtitle="Everything except your contact’s phone number"
          leading={<IconBadge icon="tray-arrow-up" tone="ghost" />}
          onPress={backup.start}
        />
        <Divider />
        <ListRow
          label="Restore from backup"
          title="Restore from backup"
          subtitle="Adds what is missing and overwrites nothing"
          leading={<IconBadge icon="backup-restore" tone="ghost" />}
          onPress={restore.start}
        />
      </View>
      <TransferSheet
        transfer={backup}
        title="Creating backup"
        progressLabel="Writing tracks and sessions"
        errorTitle="No backup was made"
      />
      <TransferSheet
        transfer={restore}
        title="Restoring backup"
        progressLabel="Keep Retrace open"
        errorTitle="Nothing was restored"
      />
      {restore.result && <RestoreResultSheet result={restore.result} onClose={restore.reset} />}
    </Card>
  );
}

interface TransferSheetProps {
  transfer: Transfer<unknown>;
  title: string;
  progressLabel: string;
  errorTitle: string;
}

/** Shows the progress of `transfer` and then its error, if it has one. */
function TransferSheet({
  transfer: { percent, error, cancel, reset },
  title,
  progressLabel,
  errorTitle,
}: TransferSheetProps): ReactElement | null {
  if (error !== null) {
    return (
      <Sheet key="error" title={title} onClose={reset}>
        <ErrorBanner title={errorTitle} error={error} />
        <Button label="Done" variant="secondary" onPress={reset} />
      </Sheet>
    );
  }
  if (percent === null) return null;
  return (
    <Sheet key="progress" title={title} onClose={cancel}>
      <ProgressBar label={progressLabel} percent={percent} />
      <Button label="Cancel" variant="secondary" onPress={cancel} />
    </Sheet>
  );
}
