import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import { roundHalfUp } from '../../domain/rounding';

interface WeeklyGoalProgressProps {
  distanceM: number;
  goalM: number;
}

export function WeeklyGoalProgress({ distanceM, goalM }: WeeklyGoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  // Yards summed as metres can fall short of an equal goal by a rounding error.
  const isReached = roundHalfUp(goalM - distanceM) <= 0;
  const goal = quantities.formatTotalDistance(goalM);

  return (
    <View style={styles.container}>
      <ProgressBar
        label={t('settings.weeklyGoal.title')}
        fraction={distanceM / goalM}
        color={isReached ? 'success' : 'accent'}
      />
      {isReached ? (
        <Text variant="captionStrong" color="success">
          {t('home.goalReached', { goal })}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('home.goalRemaining', {
            goal,
            remaining: quantities.formatTotalDistance(goalM - distanceM),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
