import { useEffect, useEffectEvent, useState } from 'react';

import { toPhoneTime } from '../../domain/dates';
import type { AlertLocation } from '../../domain/emergency/location';
import { buildAlertMessage } from '../../domain/emergency/message';
import { useAlertLocation, useComposer } from '../../hooks/useEmergencyAlert';
import { type StoredContact, useSaveContact } from '../../hooks/useEmergencyContact';
import { useUnits } from '../../hooks/useSettings';
import type { LocationSearch } from '../../services/emergency/LocationSearch';

/** `phone` is null when the user chooses the recipient in the messages app. */
export interface Recipient {
  name: string;
  phone: string | null;
}

type AlertStep = 'loading' | 'setup' | 'confirm' | 'waiting' | 'opened' | 'unavailable';

export interface AlertFlow {
  step: AlertStep;
  location: AlertLocation;
  recipient: Recipient;
  template: string;
  message: string;
  placeName: string;
  isOpeningComposer: boolean;
  saveError: Error | null;
  setPlaceName: (placeName: string) => void;
  /** Continues with `recipient` at once, and saves it as the contact in the background. */
  chooseRecipient: (recipient: Recipient) => void;
  /** Opens the composer as soon as the location search has a result. */
  confirmAlert: () => void;
  /** Opens the composer with the position that is known now. */
  openComposer: () => void;
}

export function useAlertFlow(search: LocationSearch, contact: StoredContact): AlertFlow {
  const location = useAlertLocation(search);
  const units = useUnits();
  const composer = useComposer();
  const saving = useSaveContact();
  const [chosenRecipient, setChosenRecipient] = useState<Recipient | null>(null);
  const [placeName, setPlaceName] = useState('');
  const [isConfirmed, setIsConfirmed] = useState(false);

  const { template } = contact;
  const recipient = chosenRecipient ?? contact;
  const time = toPhoneTime(location.now);
  const message = buildAlertMessage({ template, location, placeName, time, units });
  const openComposer = (): void => composer.openComposer(recipient.phone, message);

  const isLocating = location.status === 'locating';
  const isComposerDue = isConfirmed && !isLocating && composer.status === 'idle';
  const handleComposerDue = useEffectEvent(openComposer);
  useEffect(() => {
    if (isComposerDue) handleComposerDue();
  }, [isComposerDue]);

  function getStep(): AlertStep {
    if (composer.status === 'opened' || composer.status === 'unavailable') return composer.status;
    if (chosenRecipient === null && contact.status === 'loading') return 'loading';
    if (chosenRecipient === null && contact.status !== 'ready') return 'setup';
    return isConfirmed && isLocating ? 'waiting' : 'confirm';
  }

  return {
    step: getStep(),
    location,
    recipient,
    template,
    message,
    placeName,
    isOpeningComposer: composer.status === 'opening',
    saveError: saving.error,
    setPlaceName,
    chooseRecipient({ name, phone }) {
      setChosenRecipient({ name, phone });
      if (phone !== null) saving.mutate({ name, phone, template });
    },
    confirmAlert: () => setIsConfirmed(true),
    openComposer,
  };
}
