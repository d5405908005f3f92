import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from '../../../components/Icon';
import { MeterIllustration } from '../../../components/MeterIllustration';
import { type ColorName, SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

export type StageStatus = 'waiting' | 'running' | 'done' | 'failed';

/** The meter and the cloud take the same width, so that the phone is centred. */
const ENDPOINT_WIDTH = 54;
const DOT_DELAYS_MS = [0, 150, 300, 450];
const DOT_CYCLE_MS = 1100;
const DOT_KEYFRAMES = { '50%': { opacity: 0.2 } };
const STATUS_COLORS: Record<StageStatus, ColorName> = {
  waiting: 'inactive',
  running: 'accent',
  done: 'success',
  failed: 'warning',
};
const STATUS_ICONS: Partial<Record<StageStatus, IconName>> = {
  done: 'checkmark-circle',
  failed: 'alert-circle',
};

export interface SyncDiagramProps {
  downloadStatus: StageStatus;
  backupStatus: StageStatus;
}

/** The two stages of a sync: from the meter to the phone, and from the phone to the cloud. */
export function SyncDiagram({ downloadStatus, backupStatus }: SyncDiagramProps): ReactNode {
  return (
    <View aria-hidden style={styles.diagram}>
      <MeterIllustration width={ENDPOINT_WIDTH} />
      <StageLink status={downloadStatus} />
      <Icon name="phone-portrait-outline" size={38} />
      <StageLink status={backupStatus} />
      <View style={styles.cloud}>
        <Icon
          name="cloud-outline"
          size={38}
          color={backupStatus === 'done' ? 'textPrimary' : 'textSecondary'}
        />
      </View>
    </View>
  );
}

function StageLink({ status }: { status: StageStatus }): ReactNode {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion() && status === 'running';
  const icon = STATUS_ICONS[status];
  const dotStyle = [styles.dot, { backgroundColor: colors[STATUS_COLORS[status]] }];

  if (icon) {
    return (
      <View style={styles.link}>
        <View style={dotStyle} />
        <Icon name={icon} size={22} color={STATUS_COLORS[status]} />
        <View style={dotStyle} />
      </View>
    );
  }
  return (
    <View style={styles.link}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Animated.View
          key={delayMs}
          style={[
            dotStyle,
            isAnimated && {
              animationDelay: delayMs,
              animationDuration: DOT_CYCLE_MS,
              animationIterationCount: 'infinite',
              animationName: DOT_KEYFRAMES,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 4,
    maxWidth: 296,
    paddingVertical: SIZES.gap,
    width: '100%',
  },
  link: { alignItems: 'center', flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  dot: { borderRadius: SIZES.pillRadius, height: 5, width: 5 },
  cloud: { alignItems: 'center', width: ENDPOINT_WIDTH },
});
