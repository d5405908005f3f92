import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Ripples } from '../../components/Ripples';
import { Text } from '../../components/Text';
import { type ColorName, SIZES } from '../../context/theme';

interface FormIntroProps {
  icon: IconName;
  color?: ColorName;
  heading: string;
  message: string;
}

export function FormIntro({ icon, color = 'accent', heading, message }: FormIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <Ripples size={136} color={color}>
        <Icon name={icon} size={34} color={color} />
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
