import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { FONT_FAMILY, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Choice<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface PickerFieldProps<Value> extends Choice<Value> {
  /** A list row with the label and the value, or only the value, for the end of a header. */
  variant?: 'row' | 'inline';
  icon?: IconName;
}

/** Opens the platform's picker: a wheel in a sheet on iOS, and its own dialog elsewhere. */
export function PickerField<Value extends string | number>({
  variant = 'row',
  icon,
  ...choice
}: PickerFieldProps<Value>): ReactNode {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const valueLabel = choice.options.find((option) => option.value === choice.value)?.label;

  function openWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  }

  function selectValue(value: Value): void {
    if (value !== choice.value) choice.onChange(value);
  }

  const trigger =
    variant === 'row' ? (
      <ListRow
        icon={icon}
        title={choice.label}
        value={valueLabel}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
      />
    ) : (
      <View style={styles.inlineTrigger}>
        {icon && <Icon name={icon} size={18} />}
        <Text variant="label">{valueLabel}</Text>
        <Icon name="chevron-down" size={16} />
      </View>
    );

  return (
    <View style={variant === 'inline' && styles.inline}>
      {Platform.OS === 'ios' ? (
        <Touchable aria-label={choice.label} aria-valuetext={valueLabel} onPress={openWheel}>
          {trigger}
        </Touchable>
      ) : (
        <>
          <View aria-hidden>{trigger}</View>
          {/* The native field has no theme, so it is a transparent touch target over `trigger`. */}
          <NativePicker {...choice} onChange={selectValue} style={styles.invisiblePicker} />
        </>
      )}
      {isWheelOpen && (
        <WheelSheet {...choice} onChange={selectValue} onClose={() => setIsWheelOpen(false)} />
      )}
    </View>
  );
}

function WheelSheet<Value extends string | number>({
  onClose,
  ...choice
}: Choice<Value> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [wheelValue, setWheelValue] = useState(choice.value);

  function confirmValue(): void {
    choice.onChange(wheelValue);
    onClose();
  }

  return (
    <BottomSheet
      title={choice.label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <NativePicker {...choice} value={wheelValue} onChange={setWheelValue} />
    </BottomSheet>
  );
}

function NativePicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Choice<Value> & Pick<PickerProps, 'style'>): ReactNode {
  const { colors } = useTheme();

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      itemStyle={{ color: colors.textPrimary, fontFamily: FONT_FAMILY }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the header line that holds it.
  inline: { marginVertical: -10 },
  inlineTrigger: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    minHeight: SIZES.touchTarget,
  },
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: { height: '100%', opacity: 0.001, position: 'absolute', width: '100%' },
});
