import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

/** Keeps a focused field's error message, and the button under it, above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** The gutters, and the centred column on a tablet. */
export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  maxWidth: SIZES.maxContentWidth,
  paddingHorizontal: SIZES.gutter,
  width: '100%',
} as const satisfies ViewStyle;

/** The `contentContainerStyle` of a screen's own list. */
export const LIST_CONTENT_STYLE = {
  ...CONTENT_COLUMN_STYLE,
  flexGrow: 1,
  paddingBottom: SIZES.gutter,
  paddingTop: 4,
} as const satisfies ViewStyle;

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** False when `children` bring their own list or fill the screen. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };

  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...LIST_CONTENT_STYLE, gap: SIZES.gap },
  footer: { ...CONTENT_COLUMN_STYLE, gap: 8, paddingBottom: SIZES.gap, paddingTop: 8 },
});
