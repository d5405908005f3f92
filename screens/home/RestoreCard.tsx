import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Ripples } from '../../components/Ripples';
import { Text } from '../../components/Text';
import { useAccountData, useBackup } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { SIZES } from '../../context/theme';

/** The first pull on a new phone: its progress, or why it has paused. */
export function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const { failure, isRunning, runBackup } = useBackup((backup) => backup);
  const isPaused = failure !== null;

  return (
    <Card isInverse style={styles.card}>
      <Ripples size={148}>
        <Icon name={isPaused ? 'cloud-offline' : 'cloud-download'} size={38} color="accent" />
      </Ripples>
      <View aria-live="polite" style={styles.group}>
        <Text role="heading" variant="headline" align="center">
          {isPaused ? t('backup.restore.paused') : t('backup.restore.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {isPaused ? t(`backup.failures.${failure}`) : t('backup.restore.message')}
        </Text>
      </View>
      <RestoreProgress />
      {isPaused && (
        <Button
          label={t('backup.restore.resume')}
          icon="refresh"
          isBusy={isRunning}
          onPress={runBackup}
        />
      )}
    </Card>
  );
}

function RestoreProgress(): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const restoredCount = useAccountData(({ summaries }) => summaries.length);
  const remainingCount = useBackup((backup) => backup.remainingCount);
  // The total is unknown until a page has arrived since the app started.
  const isTotalKnown = remainingCount > 0;
  const fraction = isTotalKnown ? restoredCount / (restoredCount + remainingCount) : 0;

  return (
    <View style={styles.group}>
      <ProgressBar label={t('backup.restore.title')} fraction={fraction} />
      <View style={styles.figures}>
        <Text isTabular variant="caption" color="textSecondary">
          {t('backup.restore.progress', { count: restoredCount })}
        </Text>
        {isTotalKnown && (
          <Text isTabular variant="captionStrong">
            {quantities.formatPercent(fraction)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gutter, paddingTop: 28 },
  group: { gap: 6 },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
