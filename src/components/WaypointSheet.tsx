import { type ReactElement, useState } from 'react';

import { WAYPOINT_CATEGORIES, type WaypointDetails } from '../domain/model';
import { findValidationError, waypointDetailsSchema } from '../domain/validation';
import { useDeleteWaypoint, useSaveWaypoint, type WaypointTarget } from '../hooks/useWaypoints';
import { WAYPOINT_APPEARANCE } from './appearance';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { TilePicker } from './TilePicker';

const CATEGORY_OPTIONS = WAYPOINT_CATEGORIES.map((value) => ({
  value,
  ...WAYPOINT_APPEARANCE[value],
}));
const NEW_WAYPOINT: WaypointDetails = { name: '', category: 'view', note: '' };

interface WaypointSheetProps {
  target: WaypointTarget;
  onClose: () => void;
}

export function WaypointSheet({ target, onClose }: WaypointSheetProps): ReactElement {
  const waypoint = 'waypoint' in target ? target.waypoint : null;
  const initial = waypoint ?? NEW_WAYPOINT;
  const [name, setName] = useState(initial.name);
  const [category, setCategory] = useState(initial.category);
  const [note, setNote] = useState(initial.note);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saving = useSaveWaypoint(target);
  const deletion = useDeleteWaypoint();
  const nameError = findValidationError(waypointDetailsSchema.shape.name, name);

  function saveWaypoint(): void {
    setHasSubmitted(true);
    if (nameError === undefined) saving.mutate({ name, category, note }, { onSuccess: onClose });
  }

  return (
    <>
      <Sheet
        title={waypoint ? 'Edit waypoint' : 'Add waypoint'}
        hasUnsavedInput={name !== initial.name || note !== initial.note}
        onClose={onClose}
      >
        <TextField
          label="Name"
          placeholder="For example, Spring"
          value={name}
          onChangeText={setName}
          error={hasSubmitted ? nameError : undefined}
        />
        <TilePicker
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
          isCompact
        />
        <TextField
          label="Note"
          placeholder="Anything to remember?"
          value={note}
          onChangeText={setNote}
          multiline
        />
        <ErrorBanner title="Waypoint not saved" error={saving.error} />
        <Button
          label="Save waypoint"
          icon="check"
          isBusy={saving.isPending}
          onPress={saveWaypoint}
        />
        {waypoint ? (
          <Button
            label="Delete waypoint"
            variant="plainDanger"
            isCompact
            onPress={() => setIsConfirmingDelete(true)}
          />
        ) : (
          <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
        )}
      </Sheet>
      {waypoint && isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this waypoint?"
          message={`“${waypoint.name}” will be removed from the map.`}
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(waypoint.id, { onSuccess: onClose })}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
