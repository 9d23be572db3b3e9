import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MessagePreview } from '../../components/MessagePreview';
import { TextField } from '../../components/TextField';
import { toPhoneTime } from '../../domain/dates';
import { DEFAULT_TEMPLATE } from '../../domain/emergency/contact';
import { buildPreviewMessage } from '../../domain/emergency/message';
import { useServices } from '../../hooks/useServices';
import { useUnits } from '../../hooks/useSettings';
import type { ContactForm } from './useContactForm';

export function MessageCard({ form }: { form: ContactForm }): ReactElement {
  const { clock } = useServices().adapters;
  const units = useUnits();
  const template = form.values.template.trim() || DEFAULT_TEMPLATE;
  return (
    <Card title="Message">
      <TextField
        label="Your text"
        placeholder={DEFAULT_TEMPLATE}
        hint="A short text suits a weak signal."
        multiline
        {...form.getFieldProps('template')}
      />
      <AppText variant="labelStrong" color="muted">
        Preview, with an example position
      </AppText>
      <MessagePreview message={buildPreviewMessage(template, toPhoneTime(clock.now()), units)} />
    </Card>
  );
}
