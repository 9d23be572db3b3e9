import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { Card } from '../../../src/components/Card';
import type { PanelProps } from './PanelProps';
import { usePolledValue } from './usePolledValue';

const SPOKEN_CUE_COUNT = 3;

interface OutputProps {
  label: string;
  getText: () => string | undefined;
}

function Output({ label, getText }: OutputProps): ReactElement {
  const text = usePolledValue(getText);
  return (
    <View role="group" aria-label={label}>
      <AppText variant="labelStrong">{label}</AppText>
      <AppText variant="label" color={text ? 'text' : 'muted'} selectable>
        {text || 'Nothing yet'}
      </AppText>
    </View>
  );
}

/** Shows what the app has handed to the phone. */
export function OutputCard({ preview }: PanelProps): ReactElement {
  const { sms, speech, system } = preview.adapters;

  function getLatestSms(): string | undefined {
    const latest = sms.composedMessages.at(-1);
    return latest && `To ${latest.phone ?? 'no recipient'}\n${latest.message}`;
  }

  return (
    <Card title="Output">
      <Output label="SMS composer" getText={getLatestSms} />
      <Output
        label="Spoken cues"
        getText={() => speech.spokenTexts.slice(-SPOKEN_CUE_COUNT).join('\n')}
      />
      <Output label="Opened link or settings" getText={() => system.openedTargets.at(-1)} />
      <Output label="Clipboard" getText={() => system.clipboardText ?? undefined} />
    </Card>
  );
}
