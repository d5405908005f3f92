import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the quantity in the two buttons' labels. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Minus and plus buttons on either side of `children`, which show the value. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  children,
}: PropsWithChildren<StepperProps>): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <IconButton
        isFilled
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        isFilled
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap },
  button: { borderRadius: SIZES.controlRadius },
  value: { alignItems: 'center', flex: 1 },
});
