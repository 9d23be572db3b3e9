import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { describeError } from '../../domain/errors';
import { type Transfer, useCreateBackup, useRestoreBackup } from '../../hooks/useBackup';
import { BackupOutcome, OutcomeHeader, RestoreOutcome } from './BackupOutcome';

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
          onPress={backup.startTransfer}
        />
        <Divider />
        <ListRow
          label="Restore from backup"
          title="Restore from backup"
          subtitle="Adds only what is missing"
          leading={<IconBadge icon="backup-restore" tone="ghost" />}
          onPress={restore.startTransfer}
        />
      </View>
      <TransferSheet
        transfer={backup}
        progressTitle="Creating backup"
        errorTitle="No backup was made"
        renderResult={(fileName) => <BackupOutcome fileName={fileName} />}
      />
      <TransferSheet
        transfer={restore}
        progressTitle="Restoring backup"
        errorTitle="Nothing was restored"
        renderResult={(result) => <RestoreOutcome result={result} />}
      />
    </Card>
  );
}

interface TransferSheetProps<Result> {
  transfer: Transfer<Result | null>;
  progressTitle: string;
  errorTitle: string;
  renderResult: (result: Result) => ReactElement;
}

/** Shows the progress of `transfer`, and then its result or its error. */
function TransferSheet<Result>({
  transfer: { percent, result, error, closeTransfer },
  progressTitle,
  errorTitle,
  renderResult,
}: TransferSheetProps<Result>): ReactElement | null {
  if (error || result) {
    return (
      <Sheet onClose={closeTransfer}>
        {result ? (
          renderResult(result)
        ) : (
          <OutcomeHeader
            icon="alert-circle-outline"
            tone="danger"
            title={errorTitle}
            message={describeError(error)}
          />
        )}
        <Button label="Done" variant={error ? 'secondary' : 'primary'} onPress={closeTransfer} />
      </Sheet>
    );
  }
  if (percent === null) return null;
  return (
    <Sheet title={progressTitle} onClose={closeTransfer}>
      <ProgressBar label="Keep Retrace open until this is done" percent={percent} />
      <Button label="Cancel" variant="secondary" onPress={closeTransfer} />
    </Sheet>
  );
}
