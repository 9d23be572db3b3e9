// Rows of chips that are bound to the simulator's controls.

import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Controls } from '../controls';
import { Chip, ChipRow } from './Chip';

type ToggleName = {
  [Name in keyof Controls]: Controls[Name] extends boolean ? Name : never;
}[keyof Controls];

interface RowProps {
  store: StoreApi<Controls>;
  label: string;
}

interface ChoiceRowProps<Name extends keyof Controls> extends RowProps {
  name: Name;
  options: readonly (readonly [label: string, value: Controls[Name]])[];
}

export function ChoiceRow<Name extends keyof Controls>({
  store,
  label,
  name,
  options,
}: ChoiceRowProps<Name>): ReactElement {
  const selectedValue = useStore(store, (controls) => controls[name]);
  return (
    <ChipRow label={label}>
      {options.map(([optionLabel, value]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          role="radio"
          isChecked={value === selectedValue}
          onPress={() => store.setState({ [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

interface ToggleRowProps extends RowProps {
  toggles: readonly (readonly [label: string, name: ToggleName])[];
}

export function ToggleRow({ store, label, toggles }: ToggleRowProps): ReactElement {
  const controls = useStore(store);
  return (
    <ChipRow label={label}>
      {toggles.map(([toggleLabel, name]) => (
        <Chip
          key={name}
          label={toggleLabel}
          role="checkbox"
          isChecked={controls[name]}
          onPress={() => store.setState({ [name]: !controls[name] })}
        />
      ))}
    </ChipRow>
  );
}
