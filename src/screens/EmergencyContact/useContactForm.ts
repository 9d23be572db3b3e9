import { useState } from 'react';

import { contactSchema } from '../../domain/emergency/contact';
import { formatPhone } from '../../domain/emergency/phoneNumber';
import type { EmergencyContact } from '../../domain/model';
import type { StoredContact } from '../../hooks/useEmergencyContact';

type FieldName = keyof EmergencyContact;

export interface ContactForm {
  values: EmergencyContact;
  /** True when a field differs from the stored contact. */
  isChanged: boolean;
  /** True while a field shows an error. */
  hasErrors: boolean;
  /** Returns the props that bind a `TextField` to the field `name`. */
  getFieldProps: (name: FieldName) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  /** Calls `onValid` with the parsed contact, or shows the errors. */
  submitForm: (onValid: (contact: EmergencyContact) => void) => void;
}

/** A field follows `contact`, which can load late, until the user edits that field. */
export function useContactForm(contact: StoredContact): ContactForm {
  const [edits, setEdits] = useState<Partial<EmergencyContact>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const phone = contact.phone === null ? '' : formatPhone(contact.phone);
  const stored: EmergencyContact = { name: contact.name, phone, template: contact.template };
  const values = { ...stored, ...edits };
  const result = contactSchema.safeParse(values);
  const issues = hasSubmitted ? (result.error?.issues ?? []) : [];

  return {
    values,
    isChanged:
      values.name !== stored.name ||
      values.phone !== stored.phone ||
      values.template !== stored.template,
    hasErrors: issues.length > 0,
    getFieldProps: (name) => ({
      value: values[name],
      error: issues.find(({ path }) => path[0] === name)?.message,
      onChangeText: (text) => setEdits((current) => ({ ...current, [name]: text })),
    }),
    submitForm(onValid) {
      setHasSubmitted(true);
      if (result.success) onValid(result.data);
    },
  };
}
