import type { Settings } from '../../domain/model';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

interface SettingField<Value> {
  value: Value;
  saveValue: (value: Value) => void;
  error: Error | null;
}

/** Binds a control to one setting. It shows a new value at once and reverts if the write fails. */
export function useSettingField<Name extends keyof Settings>(
  name: Name,
): SettingField<Settings[Name]> {
  const settings = useSettings();
  const update = useUpdateSettings();
  const shown: Settings = update.isPending ? { ...settings, ...update.variables } : settings;
  return {
    value: shown[name],
    saveValue: (value) => update.mutate({ [name]: value }),
    error: update.error,
  };
}
