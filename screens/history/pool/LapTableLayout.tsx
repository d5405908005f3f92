import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { TYPOGRAPHY } from '../../../context/theme';

/** The narrowest screen that holds a lap's six columns on one line, at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 370;

const IsStackedContext = createContext(false);

/** Measures the screen and a line of text, so that every lap table in `children` has one layout. */
export function LapTableLayout({ children }: PropsWithChildren): ReactNode {
  const [width, setWidth] = useState(MIN_SINGLE_LINE_WIDTH);
  const [textScale, setTextScale] = useState(1);

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        aria-hidden
        style={styles.textSample}
        onLayout={({ nativeEvent }) =>
          setTextScale(Math.round(nativeEvent.layout.height) / TYPOGRAPHY.body.lineHeight)
        }
      >
        <Text>0</Text>
      </View>
      <IsStackedContext value={width < MIN_SINGLE_LINE_WIDTH * textScale}>
        {children}
      </IsStackedContext>
    </View>
  );
}

/** True when a lap's figures need a line of their own. */
export function useIsStacked(): boolean {
  return use(IsStackedContext);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  textSample: { opacity: 0, pointerEvents: 'none', position: 'absolute' },
});
