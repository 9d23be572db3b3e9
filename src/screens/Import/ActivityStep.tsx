import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_OPTIONS } from '../../components/appearance';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TilePicker } from '../../components/TilePicker';
import { Touchable } from '../../components/Touchable';
import type { ActivityType } from '../../domain/model';
import { useImportControls } from '../../hooks/useImport';
import type { ActivityQuestion } from '../../services/transfer/ImportQueue';
import { SIZE, SPACING } from '../../theme/tokens';

const REMAINING_FILES_LABEL = 'Use this for the other files that name no activity';

interface ActivityStepProps {
  header: ReactElement;
  question: ActivityQuestion;
  hasRemainingFiles: boolean;
}

/** Asks for the activity type of a file that states none. */
export function ActivityStep({
  header,
  question,
  hasRemainingFiles,
}: ActivityStepProps): ReactElement {
  const controls = useImportControls();
  const [activityType, setActivityType] = useState<ActivityType | null>(null);
  const [isChecked, setIsChecked] = useState(true);
  const appliesToRemainingFiles = hasRemainingFiles && isChecked;

  const footer = (
    <Button
      label="Continue"
      isDisabled={activityType === null}
      onPress={() =>
        activityType && controls.answerQuestion({ activityType, appliesToRemainingFiles })
      }
    />
  );
  return (
    <Screen footer={footer}>
      {header}
      <ScreenScrollView>
        <Card style={styles.card}>
          <ListRow
            title={question.trackName}
            subtitle="The file does not name its activity."
            leading={<RouteThumbnail outline={question.outline} size={64} />}
          />
        </Card>
        <View style={styles.question}>
          <AppText variant="heading" role="heading">
            Which activity is it?
          </AppText>
          <AppText color="muted">Calories and records depend on it.</AppText>
        </View>
        <TilePicker
          label="Activity"
          options={ACTIVITY_OPTIONS}
          value={activityType}
          onChange={setActivityType}
        />
        {hasRemainingFiles && (
          <Touchable
            role="checkbox"
            label={REMAINING_FILES_LABEL}
            aria-checked={isChecked}
            onPress={() => setIsChecked(!isChecked)}
            style={styles.checkbox}
          >
            <Icon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChecked ? 'primary' : 'muted'}
              size={26}
            />
            <AppText style={styles.checkboxLabel}>{REMAINING_FILES_LABEL}</AppText>
          </Touchable>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  question: { gap: SPACING.xs, marginTop: SPACING.sm },
  checkbox: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  checkboxLabel: { flex: 1 },
});
