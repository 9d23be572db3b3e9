import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { TextField } from '../../components/TextField';
import type { StoredContact } from '../../hooks/useEmergencyContact';
import type { ContactForm } from './useContactForm';

interface ContactFieldsProps {
  contact: StoredContact;
  form: ContactForm;
}

/** The number and the name, with the reason when a saved number has to be entered again. */
export function ContactFields({ contact, form }: ContactFieldsProps): ReactElement {
  return (
    <>
      {contact.status === 'numberMissing' && (
        <Banner
          tone="gold"
          icon="phone-alert-outline"
          title="Enter the number again"
          message="For privacy, it does not move to a new phone."
        />
      )}
      {contact.status === 'numberUnreadable' && (
        <Banner
          tone="gold"
          icon="lock-alert-outline"
          title="The number could not be read"
          message="Try again, or type it below."
          action={{ label: 'Try again', onPress: contact.retryPhone }}
        />
      )}
      <TextField
        label="Phone number"
        placeholder="With country code"
        hint="Kept only in this phone’s secure storage."
        keyboardType="phone-pad"
        // Autofill would offer the user's own number and name.
        autoComplete="off"
        {...form.getFieldProps('phone')}
      />
      <TextField
        label="Name (optional)"
        placeholder="For example, Home"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
    </>
  );
}
