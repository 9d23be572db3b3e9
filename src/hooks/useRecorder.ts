export function useIsRecording(): boolean {
  return false;
}
