import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { formatContact } from '../../domain/emergency/contact';
import { type StoredContact, useEmergencyContact } from '../../hooks/useEmergencyContact';
import { SPACING } from '../../theme/tokens';

function describeContact({ status, name, phone }: StoredContact): string {
  if (phone !== null) return formatContact(name, phone);
  if (status === 'loading') return 'Loading…';
  return status === 'notSet' ? 'Not set. Choose who gets your SOS.' : 'Enter the number again';
}

export function ContactCard(): ReactElement {
  const navigation = useNavigation();
  const contact = useEmergencyContact();
  return (
    <Card style={styles.card}>
      <ListRow
        title="Emergency contact"
        subtitle={describeContact(contact)}
        leading={<IconBadge icon="shield-account-outline" tone="danger" />}
        onPress={() => navigation.navigate('EmergencyContact')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
