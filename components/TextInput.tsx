import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';

import { FONT_FAMILY, MAX_FONT_SCALE, MOTION_DURATION_MS } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

interface TextInputProps extends NativeTextInputProps {
  ref: Ref<Pick<NativeTextInput, 'focus'>>;
}

/** The themed input of a `TextField`. */
export function TextInput({ ref, autoFocus, style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // Android shows no keyboard for an input that is focused before the window of its sheet is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDelayed}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE.small}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY, fontSize: 17, fontWeight: '500' },
});
