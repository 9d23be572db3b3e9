import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { TransferOptions } from '../services/transfer/BackupExporter';
import type { RestoreResult } from '../services/transfer/LibraryMerger';
import { useServices } from './useServices';

export interface Transfer<Result> {
  /** Whole percent from the start of the work until `closeTransfer`, else null. */
  percent: number | null;
  result: Result | undefined;
  error: Error | null;
  startTransfer(): void;
  /** Cancels the work if it is running, and clears its outcome. */
  closeTransfer(): void;
}

function useTransfer<Result>(
  run: (options: Required<TransferOptions>) => Promise<Result>,
): Transfer<Result> {
  const [percent, setPercent] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      run({
        signal,
        onProgress(fraction) {
          if (!signal.aborted) setPercent(Math.floor(fraction * 100));
        },
      }),
  });
  return {
    percent,
    result: mutation.data,
    error: mutation.error,
    startTransfer() {
      if (!mutation.isPending) mutation.mutate(new AbortController());
    },
    closeTransfer() {
      mutation.variables?.abort();
      mutation.reset();
      setPercent(null);
    },
  };
}

/** Writes a backup and opens the share sheet. The result is the file's name. */
export function useCreateBackup(): Transfer<string> {
  const { backupExporter } = useServices();
  return useTransfer((options) => {
    options.onProgress(0);
    return backupExporter.exportBackup(options);
  });
}

/** Opens the file picker and restores the chosen file. The result is null when none is chosen. */
export function useRestoreBackup(): Transfer<RestoreResult | null> {
  const { backupRestorer, adapters } = useServices();
  return useTransfer(async (options) => {
    const [file] = await adapters.files.pickFiles({ allowsMultiple: false });
    if (!file) return null;
    options.onProgress(0);
    return backupRestorer.restoreBackup(file, options).finally(() => file.release());
  });
}
