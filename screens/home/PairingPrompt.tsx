import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MeterIllustration } from '../../components/MeterIllustration';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';

/** `isCompact` gives one row, for a Home that has swims to show. */
export function PairingPrompt({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPairing = (): void => navigation.navigate('PairMeter');

  if (isCompact) {
    return (
      <RowGroup>
        <ListRow
          leading={<MeterIllustration width={44} />}
          title={t('meter.prompt.title')}
          subtitle={t('meter.prompt.message')}
          onPress={openPairing}
        />
      </RowGroup>
    );
  }

  return (
    <Card isInverse style={styles.card}>
      <View style={styles.illustration}>
        <MeterIllustration width={144} />
      </View>
      <Text role="heading" variant="headline" align="center">
        {t('meter.prompt.title')}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {t('meter.prompt.message')}
      </Text>
      <Button icon="bluetooth" label={t('meter.prompt.action')} onPress={openPairing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 22 },
  illustration: { alignItems: 'center', paddingVertical: 36 },
  message: { alignSelf: 'center', marginBottom: 14, maxWidth: 270 },
});
