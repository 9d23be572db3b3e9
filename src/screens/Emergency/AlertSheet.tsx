import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { useAlertActions } from '../../hooks/useEmergencyAlert';
import type { StoredContact } from '../../hooks/useEmergencyContact';
import type { LocationSearch } from '../../services/emergency/LocationSearch';
import { ConfirmStep } from './ConfirmStep';
import { ResultStep } from './ResultStep';
import { SetupStep } from './SetupStep';
import { useAlertFlow } from './useAlertFlow';

interface AlertSheetProps {
  search: LocationSearch;
  contact: StoredContact;
}

export function AlertSheet({ search, contact }: AlertSheetProps): ReactElement {
  const { closeAlert } = useAlertActions();
  const flow = useAlertFlow(search, contact);
  const [hasTypedContact, setHasTypedContact] = useState(false);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  const { step } = flow;
  const hasResult = step === 'opened' || step === 'unavailable';
  const hasUnsavedContact = hasTypedContact && (step === 'setup' || flow.saveError !== null);
  const hasUnsavedInput = !hasResult && (hasUnsavedContact || flow.placeName !== '');
  const cancelAlert = hasUnsavedInput ? () => setIsConfirmingCancel(true) : closeAlert;

  function renderStep(): ReactElement {
    if (hasResult) return <ResultStep flow={flow} onClose={closeAlert} />;
    if (step !== 'setup') return <ConfirmStep flow={flow} onCancel={cancelAlert} />;
    return (
      <SetupStep
        flow={flow}
        contact={contact}
        onInputChange={setHasTypedContact}
        onCancel={cancelAlert}
      />
    );
  }

  return (
    <>
      <Sheet ignoresBackdropPress hasUnsavedInput={hasUnsavedInput} onClose={closeAlert}>
        {renderStep()}
      </Sheet>
      {isConfirmingCancel && !hasResult && (
        <ConfirmDialog
          title="Cancel this alert?"
          message="What you typed will be discarded."
          icon="alert-octagon-outline"
          confirmLabel="Cancel alert"
          cancelLabel="Keep editing"
          onConfirm={closeAlert}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
