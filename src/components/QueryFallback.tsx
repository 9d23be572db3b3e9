import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeError } from '../domain/errors';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands where the data of `query` will be: a spinner, or the error with a retry button. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {query.error === null ? (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      ) : (
        <EmptyState
          illustration={<IconBadge icon="alert-circle-outline" tone="danger" size={72} />}
          title="This did not load"
          message={describeError(query.error)}
        >
          <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
