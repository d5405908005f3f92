import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/settings';

import { SettingSheet } from './SettingSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { displayName } = useSettings();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable accessibilityHint={t('settings.name.title')} onPress={() => setIsEditing(true)}>
        <Card isInverse style={styles.card}>
          <Avatar name={displayName || user.email} />
          <View style={styles.fill}>
            <View style={styles.nameRow}>
              <Text variant="value" numberOfLines={2} style={styles.fill}>
                {displayName || t('settings.name.prompt')}
              </Text>
              <Icon name="pencil" size={18} color="textSecondary" />
            </View>
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
          </View>
        </Card>
      </Touchable>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function Avatar({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();
  const [initial] = name.toUpperCase();

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accent }]}>
      <Text variant="headline" color="onPrimary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas } = useFormatters();
  const settings = useSettings();

  return (
    <SettingSheet
      title={t('settings.name.title')}
      initialText={settings.displayName}
      schema={v.pipe(
        inputSchemas.createNameSchema(0, MAX_DISPLAY_NAME_LENGTH),
        v.transform((displayName) => ({ displayName })),
      )}
      field={{ label: t('settings.name.label'), autoCapitalize: 'words', autoComplete: 'name' }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  avatar: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
  nameRow: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
