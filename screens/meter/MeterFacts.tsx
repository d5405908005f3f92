import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { SIZES } from '../../context/theme';
import type { Meter } from '../../domain/entities';

/** The model, firmware and serial of `meter`. `children` are further rows. */
export function MeterFacts({ meter, children }: PropsWithChildren<{ meter: Meter }>): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <FactRow label={t('meter.facts.model')} value={t(`meter.models.${meter.model}`)} />
      <FactRow label={t('meter.facts.firmware')} value={meter.firmware} />
      <FactRow label={t('meter.facts.serial')} value={meter.serial} />
      {children}
    </RowGroup>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable variant="label" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap, paddingVertical: SIZES.gap },
  value: { flex: 1 },
});
