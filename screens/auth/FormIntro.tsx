import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Ripples } from '../../components/Ripples';
import { Text } from '../../components/Text';
import { type ColorName, SIZES } from '../../context/theme';

/** In a shorter window, the large picture would push the submit button out of view. */
const LARGE_PICTURE_MIN_WINDOW_HEIGHT = 700;

interface FormIntroProps {
  icon: IconName;
  color?: ColorName;
  heading: string;
  message: string;
}

export function FormIntro({ icon, color = 'accent', heading, message }: FormIntroProps): ReactNode {
  const { height } = useWindowDimensions();
  const pictureSize = height >= LARGE_PICTURE_MIN_WINDOW_HEIGHT ? 136 : 72;

  return (
    <View style={styles.intro}>
      <Ripples size={pictureSize} color={color}>
        <Icon name={icon} size={pictureSize / 4} color={color} />
      </Ripples>
      <Text role="heading" variant="headline" align="center" style={styles.heading}>
        {heading}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 6, paddingBottom: SIZES.gap },
  heading: { paddingTop: 8 },
  message: { maxWidth: 340, width: '100%' },
});
