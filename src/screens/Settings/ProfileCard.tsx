import { type ReactElement, useState } from 'react';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { Units } from '../../domain/model';
import { UNIT_SETS } from '../../domain/units';
import { createWeightSchema, formatWeightInput } from '../../domain/weight';
import { useIsRecording } from '../../hooks/useRecorder';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useSettingField } from './useSettingField';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function ProfileCard(): ReactElement {
  const { weightKg, units } = useSettings();
  const isRecording = useIsRecording();
  const unitsField = useSettingField('units');
  const weightUpdate = useUpdateSettings();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const storedText = formatWeightInput(weightKg, units);
  const text = draft ?? storedText;
  // The shown value is rounded, so saving it unchanged would alter the stored weight.
  const isChanged = text !== storedText;
  const result = createWeightSchema(units).safeParse(text);

  // Not called per keystroke, because typing "300" passes through the valid "30".
  function saveWeight(): void {
    setHasSubmitted(!result.success);
    if (!isChanged) return setDraft(null);
    if (!result.success) return;
    weightUpdate.mutate(
      { weightKg: result.data },
      { onSuccess: () => setDraft((current) => (current === text ? null : current)) },
    );
  }

  function saveUnits(newUnits: Units): void {
    // The draft was typed in the current units.
    saveWeight();
    unitsField.saveValue(newUnits);
  }

  return (
    <Card title="Units and weight">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={unitsField.value}
        onChange={saveUnits}
      />
      <ErrorBanner title="Units not saved" error={unitsField.error} />
      <TextField
        label="Body weight"
        suffix={UNIT_SETS[units].weight.symbol}
        hint={
          isRecording
            ? 'Used for calories. A change applies from your next activity.'
            : 'Used for calories. Saved sessions stay as they are.'
        }
        keyboardType="decimal-pad"
        returnKeyType="done"
        value={text}
        error={hasSubmitted ? result.error?.issues[0].message : undefined}
        onChangeText={setDraft}
        onBlur={saveWeight}
      />
      <ErrorBanner title="Weight not saved" error={isChanged ? weightUpdate.error : null} />
      {isChanged && (
        <Button
          label="Save weight"
          isCompact
          isBusy={weightUpdate.isPending}
          onPress={saveWeight}
        />
      )}
    </Card>
  );
}
