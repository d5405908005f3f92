import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps, View, type ViewProps } from 'react-native';

import { SIZES } from '../context/theme';
import { useControlColor, useTheme } from '../context/ThemeContext';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { TextInput } from './TextInput';

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'style' | 'value' | 'onFocus' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  unit?: string;
  /** A control inside the field, at its end. */
  trailing?: ReactNode;
  style?: ViewProps['style'];
}

/** A labelled text input of a react-hook-form form, with its validation error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  trailing,
  style,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  const validBorderColor = isFocused ? colors.primary : backgroundColor;

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" style={styles.inset}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor, borderColor: errorMessage ? colors.error : validBorderColor },
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={styles.input}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {errorMessage !== undefined && <FieldMessage message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
  box: {
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    flexDirection: 'row',
    paddingRight: 4,
  },
  input: {
    flex: 1,
    minHeight: SIZES.buttonHeight - 2,
    minWidth: 0,
    paddingLeft: SIZES.cardPadding,
    paddingRight: 8,
  },
  unit: { paddingRight: SIZES.gap },
});
