import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog, DiscardChangesDialog } from '../../components/ConfirmDialog';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import {
  useContactDetails,
  useEmergencyContact,
  useRemoveContact,
  useSaveContact,
} from '../../hooks/useEmergencyContact';
import { ContactFields } from './ContactFields';
import { MessageCard } from './MessageCard';
import { TestCard } from './TestCard';
import { useContactForm } from './useContactForm';

const TITLE = 'Emergency contact';

export function EmergencyContactScreen(): ReactElement {
  const navigation = useNavigation();
  const contact = useEmergencyContact();
  const detailsQuery = useContactDetails();
  const form = useContactForm(contact);
  const saving = useSaveContact();
  const removal = useRemoveContact();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const isFinished = saving.isSuccess || removal.isSuccess;
  usePreventRemove(form.isChanged && !isFinished, ({ data }) => setBlockedAction(data.action));
  // An effect, so that the guard above is off before the screen closes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (detailsQuery.data === undefined || contact.status === 'loading') {
    return (
      <Screen>
        <StackHeader title={TITLE} />
        <QueryFallback query={detailsQuery} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner title="Contact not saved" error={saving.error} />
      {form.hasErrors && (
        <AppText variant="label" color="danger" align="center">
          Check the marked fields.
        </AppText>
      )}
      <Button
        label="Save contact"
        icon="check"
        isBusy={saving.isPending}
        onPress={() => form.submitForm(saving.mutate)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <StackHeader title={TITLE} />
      <ScreenScrollView>
        <Card title="Who gets your SOS">
          <ContactFields contact={contact} form={form} />
        </Card>
        <MessageCard form={form} />
        <TestCard submitForm={form.submitForm} />
        {contact.status !== 'notSet' && (
          <Button
            label="Remove contact"
            icon="trash-can-outline"
            variant="plainDanger"
            isCompact
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ScreenScrollView>
      {isConfirmingRemoval && !isFinished && (
        <ConfirmDialog
          title="Remove this contact?"
          message="SOS will ask for a number before it can prepare an alert."
          confirmLabel="Remove"
          isBusy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate()}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
      {blockedAction !== null && (
        <DiscardChangesDialog
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
