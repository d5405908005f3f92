import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../../context/ServicesContext';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { MS_PER_SECOND } from '../../../domain/units';

import { PreviewBox } from './PreviewBox';

const PULSE_SCALE = 2.2;
const PULSE_RISE_MS = 50;
const PULSE_DECAY_MS = 350;

/** Plays the tempo as a pulse that the user sees and feels. */
export function TempoPreview({ beatIntervalS }: { beatIntervalS: number }): ReactNode {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);

  return (
    <PreviewBox
      icon={isPlaying ? 'stop-circle' : 'play-circle'}
      text={isPlaying ? t('configuration.tempo.stop') : t('configuration.tempo.preview')}
      trailing={isPlaying && <BeatPulse beatIntervalS={beatIntervalS} />}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}

function BeatPulse({ beatIntervalS }: { beatIntervalS: number }): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useFocusEffect(
    useCallback(() => {
      function playBeat(): void {
        haptics.playTick();
        scale.set(
          withSequence(
            withTiming(PULSE_SCALE, { duration: PULSE_RISE_MS }),
            withTiming(1, { duration: PULSE_DECAY_MS }),
          ),
        );
      }

      playBeat();
      const timer = setInterval(playBeat, beatIntervalS * MS_PER_SECOND);
      return () => clearInterval(timer);
    }, [beatIntervalS, haptics, scale]),
  );

  return <Animated.View style={[styles.pulse, { backgroundColor: colors.accent }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  pulse: { borderRadius: SIZES.pillRadius, height: 12, marginRight: 10, width: 12 },
});
