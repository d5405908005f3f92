import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TitleBlock } from './TitleBlock';

/** At a font scale of 1. */
const MIN_CONTENT_WIDTH = 170;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'accent' | 'warning';
  action?: Action & { isBusy?: boolean };
}

/** A notice inside a screen. Its button moves under the text when the two do not fit in a row. */
export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const flexBasis = MIN_CONTENT_WIDTH * PixelRatio.getFontScale();

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}>
      <View accessible style={[styles.content, { flexBasis }]}>
        <Icon name={icon} size={22} color={tone} />
        <TitleBlock title={title} caption={message} />
      </View>
      {action && <Button isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: SIZES.cardRadius,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: SIZES.gap,
  },
  content: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 10 },
});
