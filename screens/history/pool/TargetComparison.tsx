import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import type { AnalyzedSet } from '../../../domain/laps/poolAnalysis';

const OUTCOMES = {
  faster: { icon: 'arrow-up-circle', color: 'success' },
  equal: { icon: 'checkmark-circle', color: 'success' },
  slower: { icon: 'arrow-down-circle', color: 'warning' },
} as const;

function getOutcome(differenceS: number): keyof typeof OUTCOMES {
  if (differenceS === 0) return 'equal';
  return differenceS < 0 ? 'faster' : 'slower';
}

export function TargetComparison({
  paceS100,
  differenceS,
}: NonNullable<AnalyzedSet['target']>): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const outcome = getOutcome(differenceS);
  const { icon, color } = OUTCOMES[outcome];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.text}>
        {t(`workout.program.${outcome}`, {
          difference: quantities.formatNumber(Math.abs(differenceS), 1),
          target: quantities.formatPace(paceS100),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 4, marginTop: 4 },
  text: { flexShrink: 1 },
});
