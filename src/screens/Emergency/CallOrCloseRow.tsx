import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatPhone } from '../../domain/emergency/phoneNumber';
import { useCallPhone } from '../../hooks/useSystemActions';
import { SPACING } from '../../theme/tokens';

interface CallOrCloseRowProps {
  /** The call button is left out when this is null. */
  phone: string | null;
  closeLabel: string;
  onClose: () => void;
}

/** The secondary actions of an alert step. */
export function CallOrCloseRow({ phone, closeLabel, onClose }: CallOrCloseRowProps): ReactElement {
  const call = useCallPhone();
  return (
    <>
      {phone !== null && call.isError && (
        <Banner
          tone="danger"
          icon="phone-off-outline"
          title="The call did not start"
          message={`Dial ${formatPhone(phone)} on any phone.`}
        />
      )}
      <View style={styles.row}>
        {phone !== null && (
          <Button
            label="Call contact"
            icon="phone-outline"
            variant="secondary"
            onPress={() => call.mutate(phone)}
            style={styles.button}
          />
        )}
        <Button label={closeLabel} variant="secondary" onPress={onClose} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
