import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconHeading } from '../../components/IconHeading';
import { MessageBubble } from '../../components/MessagePreview';
import type { StoredContact } from '../../hooks/useEmergencyContact';
import { SPACING } from '../../theme/tokens';
import { ContactFields } from '../EmergencyContact/ContactFields';
import { useContactForm } from '../EmergencyContact/useContactForm';
import { LocationStatus } from './LocationStatus';
import { PositionSummary } from './PositionSummary';
import type { AlertFlow } from './useAlertFlow';

interface SetupStepProps {
  flow: AlertFlow;
  contact: StoredContact;
  onInputChange: (hasInput: boolean) => void;
  onCancel: () => void;
}

/** Asks for the contact when SOS has no number. */
export function SetupStep({
  flow,
  contact,
  onInputChange,
  onCancel,
}: SetupStepProps): ReactElement {
  const form = useContactForm(contact);
  useEffect(() => onInputChange(form.isChanged), [form.isChanged, onInputChange]);

  return (
    <>
      <IconHeading
        icon="alert-octagon-outline"
        tone="danger"
        title="Emergency contact"
        subtitle="Who should get your alert?"
      />
      <MessageBubble>
        <PositionSummary location={flow.location} />
      </MessageBubble>
      <LocationStatus location={flow.location} />
      <ContactFields contact={contact} form={form} />
      <Button
        label="Save and continue"
        icon="arrow-right"
        variant="danger"
        onPress={() => form.submitForm(flow.chooseRecipient)}
      />
      <View style={styles.row}>
        <Button
          label="Choose in messages app"
          variant="secondary"
          isCompact
          onPress={() => flow.chooseRecipient({ name: '', phone: null })}
          style={styles.button}
        />
        <Button
          label="Cancel"
          variant="secondary"
          isCompact
          onPress={onCancel}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
