import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconHeading } from '../../components/IconHeading';
import { MessageBubble } from '../../components/MessagePreview';
import { TextField } from '../../components/TextField';
import { CallOrCloseRow } from './CallOrCloseRow';
import { describeRecipient } from './describeRecipient';
import { LocationStatus } from './LocationStatus';
import { PositionSummary } from './PositionSummary';
import type { AlertFlow } from './useAlertFlow';
import { WaitingIndicator } from './WaitingIndicator';

const MAX_PLACE_NAME_LENGTH = 120;

interface ConfirmStepProps {
  flow: AlertFlow;
  onCancel: () => void;
}

/** Shows the message before the composer opens, also while the alert waits for a position. */
export function ConfirmStep({ flow, onCancel }: ConfirmStepProps): ReactElement {
  const { step, location, recipient } = flow;
  const isWaiting = step === 'waiting';
  const question =
    location.fix === null && location.status !== 'locating'
      ? 'Send an alert?'
      : 'Send your location?';
  return (
    <>
      <IconHeading
        icon="alert-octagon-outline"
        tone="danger"
        title={isWaiting ? 'Waiting for GPS…' : question}
        subtitle={step === 'loading' ? 'Reading your contact…' : describeRecipient(recipient)}
      />
      {flow.saveError !== null && (
        <Banner
          tone="gold"
          icon="content-save-alert-outline"
          title="The contact was not saved completely"
          message="This alert still goes to the number you typed."
        />
      )}
      {/* A summary, because the whole text would push the button off a small screen. */}
      <MessageBubble>
        <AppText numberOfLines={2}>{flow.template}</AppText>
        <PositionSummary location={location} />
      </MessageBubble>
      <LocationStatus location={location} />
      <TextField
        label="Place name (optional)"
        placeholder="For example, north ridge"
        value={flow.placeName}
        onChangeText={flow.setPlaceName}
        maxLength={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
      />
      <Button
        label={isWaiting ? 'Send now' : 'Open SMS'}
        icon="message-alert-outline"
        variant="danger"
        isBusy={step === 'loading' || flow.isOpeningComposer}
        onPress={isWaiting ? flow.openComposer : flow.confirmAlert}
      />
      {isWaiting && <WaitingIndicator remainingS={location.remainingS} />}
      <CallOrCloseRow phone={recipient.phone} closeLabel="Cancel" onClose={onCancel} />
      <AppText variant="label" color="muted" align="center">
        You still tap Send in your messages app.
      </AppText>
    </>
  );
}
