import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconHeading } from '../../components/IconHeading';
import { CopyableMessage } from '../../components/CopyableMessage';
import { CallOrCloseRow } from './CallOrCloseRow';
import { describeRecipient } from './describeRecipient';
import type { AlertFlow } from './useAlertFlow';

interface ResultStepProps {
  flow: AlertFlow;
  onClose: () => void;
}

/** Follows the composer, whether it opened or not, with every other way to pass the message on. */
export function ResultStep({ flow, onClose }: ResultStepProps): ReactElement {
  const { recipient } = flow;
  const isOpened = flow.step === 'opened';
  return (
    <>
      <IconHeading
        tone="danger"
        title={isOpened ? 'Check your messages' : 'SMS is not available'}
        subtitle={describeRecipient(recipient)}
        icon={isOpened ? 'message-question-outline' : 'message-off-outline'}
      />
      {isOpened ? (
        <Banner
          tone="gold"
          icon="signal-cellular-1"
          title="Retrace cannot tell if it went out"
          message="If the signal is weak, try again or call. Your local emergency number may work on any network."
        />
      ) : (
        <Banner
          tone="gold"
          icon="information-outline"
          title="Use another app, or call"
          message="Paste the message into any messenger, or read the coordinates out."
        />
      )}
      <CopyableMessage phone={recipient.phone} message={flow.message} isPrimary={!isOpened} />
      <Button
        label={isOpened ? 'Open SMS again' : 'Try SMS again'}
        icon="message-alert-outline"
        variant={isOpened ? 'danger' : 'secondary'}
        onPress={flow.openComposer}
      />
      <CallOrCloseRow phone={recipient.phone} closeLabel="Close" onClose={onClose} />
    </>
  );
}
