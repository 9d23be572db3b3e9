/** Returns a function that opens the file picker and then the Import screen. */
export function useStartImport(): () => void {
  return () => {};
}

/** Imports the files that other apps open with Retrace. */
export function useOpenedFileImport(): void {}
