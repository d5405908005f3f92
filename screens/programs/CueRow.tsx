import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';

interface CueRowProps {
  number: number;
  cue: string;
  isActive: boolean;
  onPress: () => void;
}

export function CueRow({ number, cue, isActive, onPress }: CueRowProps): ReactNode {
  const { t } = useTranslation();
  const color = isActive ? 'accent' : 'textPrimary';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text isTabular variant="section" color={color}>
        {number}
      </Text>
      <Text color={color} style={styles.cue}>
        {cue}
      </Text>
      {isActive ? (
        <Icon name="volume-high" size={30} color="accent" label={t('programs.listen.playing')} />
      ) : (
        <Icon name="play-circle" size={30} color="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SIZES.gap, paddingVertical: SIZES.gap },
  cue: { flex: 1 },
});
