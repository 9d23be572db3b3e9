import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { InputFile } from '../services/adapters';
import type { RepeatGroup } from '../services/library/RepeatService';
import type { ActivityAnswer, ImportState } from '../services/transfer/ImportQueue';
import { NO_INVALIDATION } from './createQueryClient';
import { useServices } from './useServices';

function useImportFiles(): (files: InputFile[]) => void {
  const { importQueue } = useServices();
  const navigation = useNavigation();
  const { mutate } = useMutation({
    mutationFn: (completion: Promise<void>) => completion,
  });
  return (files) => {
    // The queue starts at once, so that the screen never shows the results of an earlier import.
    mutate(importQueue.importFiles(files));
    navigation.navigate('Import');
  };
}

/** Returns a function that opens the file picker and then the Import screen. */
export function useStartImport(): () => void {
  const { importQueue } = useServices();
  const navigation = useNavigation();
  const importFiles = useImportFiles();
  const { mutate, isPending } = useMutation({
    ...NO_INVALIDATION,
    mutationFn: () => importQueue.pickFiles(),
    onSuccess: (files) => {
      if (files === null) navigation.navigate('Import');
      else if (files.length > 0) importFiles(files);
    },
  });
  return () => {
    if (!isPending) mutate();
  };
}

/** Imports the files that other apps open with Retrace. */
export function useOpenedFileImport(): void {
  const { files } = useServices().adapters;
  const importFiles = useImportFiles();
  const handleFile = useEffectEvent((file: InputFile) => importFiles([file]));
  useEffect(() => files.watchOpenedFiles((file) => handleFile(file)), [files]);
}

interface ImportControls {
  answerQuestion(answer: ActivityAnswer): void;
  cancelImport(): void;
  dismissGroup(group: RepeatGroup): void;
}

export function useImportControls(): ImportControls {
  return useServices().importQueue;
}

export function useImportState(): ImportState {
  return useStore(useServices().importQueue.store);
}

export function useMergeGroup(): UseMutationResult<void, Error, RepeatGroup> {
  const { importQueue } = useServices();
  return useMutation({ mutationFn: (group) => importQueue.mergeGroup(group) });
}
