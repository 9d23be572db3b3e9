import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../hooks/useSystemActions';
import { SPACING } from '../theme/tokens';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { MessagePreview } from './MessagePreview';

interface CopyableMessageProps {
  phone: string | null;
  message: string;
  /** Emphasizes "Copy message" where it is the main action. */
  isPrimary?: boolean;
}

/** Shows an SMS text with buttons that copy it and its number for another app. */
export function CopyableMessage({
  phone,
  message,
  isPrimary = false,
}: CopyableMessageProps): ReactElement {
  const copy = useCopyText();

  function renderButton(
    subject: string,
    text: string,
    variant: ButtonProps['variant'],
  ): ReactElement {
    const isCopied = copy.isSuccess && copy.variables === text;
    return (
      <Button
        label={isCopied ? 'Copied' : `Copy ${subject}`}
        icon={isCopied ? 'check' : 'content-copy'}
        variant={variant}
        isCompact
        onPress={() => copy.mutate(text)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.container}>
      <MessagePreview message={message} />
      <View aria-live="polite" style={styles.row}>
        {renderButton('message', message, isPrimary ? 'danger' : 'secondary')}
        {phone !== null && renderButton('number', phone, 'secondary')}
      </View>
      {copy.isError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Not copied"
          message="Press and hold the text to select it."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
