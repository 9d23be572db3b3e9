import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { CancellationError } from '../domain/errors';
import type { TransferOptions } from '../services/transfer/BackupExporter';
import type { RestoreResult } from '../services/transfer/LibraryMerger';
import { useServices } from './useServices';

export interface Transfer<Result> {
  /** Whole percent while the transfer works, else null. */
  percent: number | null;
  result: Result | undefined;
  /** A cancellation is not an error. */
  error: Error | null;
  start(): void;
  cancel(): void;
  /** Clears `result` and `error`. */
  reset(): void;
}

function useTransfer<Result>(
  run: (options: Required<TransferOptions>) => Promise<Result>,
): Transfer<Result> {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: () => {
      controllerRef.current = new AbortController();
      const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
      return run({ signal: controllerRef.current.signal, onProgress });
    },
    onSettled: () => setPercent(null),
  });
  return {
    percent,
    result: mutation.data,
    error: mutation.error instanceof CancellationError ? null : mutation.error,
    start: () => {
      if (!mutation.isPending) mutation.mutate();
    },
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}

export function useCreateBackup(): Transfer<void> {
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
