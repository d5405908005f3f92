import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { SIZES } from '../context/theme';

/** Keeps one line of a focused field's hint or error in view. */
const FIELD_CLEARANCE = 28;

/** The content of a `BottomSheet`. When the keyboard shrinks it, it scrolls to the focused field. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetY = top + height + FIELD_CLEARANCE - layout.height;
      if (offsetY > 0) scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SIZES.gap, paddingHorizontal: SIZES.gutter },
});
