import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES, type TextVariant } from '../../../context/theme';

import { SyncDiagram, type SyncDiagramProps } from './SyncDiagram';

interface SyncCardProps extends SyncDiagramProps {
  title: string;
  titleVariant?: TextVariant;
  message: string;
  progress?: { fraction: number; detail: string };
}

export function SyncCard({
  title,
  titleVariant = 'tabTitle',
  message,
  progress,
  ...diagramProps
}: SyncCardProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();

  return (
    <Card isInverse style={styles.card}>
      <SyncDiagram {...diagramProps} />
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar label={t('sync.progress')} fraction={progress.fraction} />
          <View style={styles.captions}>
            <Text isTabular variant="caption" color="textSecondary">
              {quantities.formatPercent(progress.fraction)}
            </Text>
            <Text variant="caption" color="textSecondary" align="right" style={styles.detail}>
              {progress.detail}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 22 },
  progress: { gap: 8, marginTop: SIZES.gap },
  captions: { flexDirection: 'row', gap: SIZES.gap },
  detail: { flex: 1 },
});
