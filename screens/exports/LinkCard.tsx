import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { DARK_THEME, SIZES } from '../../context/theme';
import type { ExportPlatform } from '../../domain/entities';
import type { LinkState } from '../../domain/exports/exportState';

import { LINK_ICONS, PLATFORMS } from './platforms';

const MARK_SIZE = 36;

interface LinkCardProps {
  platform: ExportPlatform;
  linkState: LinkState;
}

/** The app and a platform, with the state of their link between them. */
export function LinkCard({ platform, linkState }: LinkCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, icon } = PLATFORMS[platform];

  return (
    <Card isInverse>
      <View aria-hidden style={styles.diagram}>
        <View style={styles.tile}>
          <Logo size={MARK_SIZE} />
        </View>
        <Icon {...LINK_ICONS[linkState]} size={28} />
        <View style={styles.tile}>
          <Icon name={icon} size={MARK_SIZE} />
        </View>
      </View>
      <View accessible style={styles.texts}>
        <Text variant="value" align="center">
          {t(`exports.link.states.${linkState}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`exports.link.states.${linkState}.message`, { name })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZES.gutter,
    justifyContent: 'center',
    paddingTop: 6,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: DARK_THEME.colors.divider,
    borderRadius: SIZES.inverseCardRadius,
    height: 68,
    justifyContent: 'center',
    width: 68,
  },
  texts: { gap: 4 },
});
