import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export function Spinner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.textPrimary} style={style} />
  );
}
