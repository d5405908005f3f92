import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DotLabel } from '../../components/DotLabel';
import { FieldMessage } from '../../components/FieldMessage';
import { Text } from '../../components/Text';
import { useFormatters } from '../../context/FormatterContext';
import type { DistanceUnit, Step } from '../../domain/entities';

import { getStepColor } from './stepColor';
import { usePoolFit } from './usePoolFit';

export function StepSummary({ step, unit }: { step: Step; unit: DistanceUnit }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { caption, title } = useStepTexts(step, unit);
  const poolFit = usePoolFit(step.target === 'distance' ? step.value : undefined, unit);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <DotLabel dotColor={getStepColor(step)} label={caption} />
          <Text variant="rowTitle">{title}</Text>
        </View>
        {step.paceS100 !== null && (
          <View>
            <Text isTabular variant="label" align="right">
              {quantities.formatPace(step.paceS100)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right">
              {t('common.units.per100', { unit })}
            </Text>
          </View>
        )}
      </View>
      {poolFit?.kind === 'partial_length' && (
        <View style={styles.warning}>
          <FieldMessage tone="warning" message={poolFit.message} />
        </View>
      )}
    </View>
  );
}

/** For example, "Swim · 0:20 rest" and "10 × 100 m freestyle". */
function useStepTexts(step: Step, unit: DistanceUnit): { caption: string; title: string } {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const kind = t(`programs.kinds.${step.kind}`);
  const amount =
    step.target === 'time'
      ? quantities.formatClockTime(step.value)
      : quantities.joinParts([{ value: quantities.formatNumber(step.value), unit }]);

  if (step.kind === 'rest') return { caption: kind, title: amount };
  const style = t(`common.styles.${step.style}`).toLowerCase();
  return {
    caption: step.restDurationS
      ? t('programs.step.withRest', { kind, rest: quantities.formatClockTime(step.restDurationS) })
      : kind,
    title:
      step.repeats > 1
        ? t('programs.step.repeated', { repeats: step.repeats, amount, style })
        : t('programs.step.single', { amount, style }),
  };
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingVertical: 10 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  texts: { flex: 1 },
  // Cancels the inset that aligns a message with a text field.
  warning: { marginLeft: -5 },
});
