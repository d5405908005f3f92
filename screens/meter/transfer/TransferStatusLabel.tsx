import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DotLabel } from '../../../components/DotLabel';
import { useFormatters } from '../../../context/FormatterContext';
import type { Transfer } from '../../../domain/entities';

import { useTransferStatus } from './useTransferStatus';

/** The line above a send button that says whether the active meter has the stored version. */
export function TransferStatusLabel({
  kind,
  recordId,
}: Pick<Transfer, 'kind' | 'recordId'>): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const status = useTransferStatus(kind, recordId);

  function getLabel(): string {
    if (status.kind === 'not_sent') return t('meter.transfer.not_sent');
    if (status.kind === 'sent') {
      return t('meter.transfer.sent', { time: dates.formatTimestamp(status.sentAt) });
    }
    // No-break spaces keep the time in one piece when the label wraps.
    const time = dates.formatInlineTimestamp(status.sentAt).replaceAll(' ', '\u00a0');
    if (status.changeCount === undefined) return t('meter.transfer.changed', { time });
    return t('meter.transfer.changeCount', { count: status.changeCount, time });
  }

  return (
    <View aria-live="polite" style={styles.line}>
      <DotLabel dotColor={status.kind === 'sent' ? 'success' : 'warning'} label={getLabel()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
});
