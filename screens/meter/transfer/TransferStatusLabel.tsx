import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { DotLabel } from '../../../components/DotLabel';
import { useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { Transfer } from '../../../domain/entities';
import { selectTransferStatus } from '../../../stores/meter/selectors';

/** The line above a send button that says whether the active meter has the stored version. */
export function TransferStatusLabel({
  kind,
  recordId,
}: Pick<Transfer, 'kind' | 'recordId'>): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const status = useAccountData(useShallow((data) => selectTransferStatus(data, kind, recordId)));
  const label =
    status.kind === 'not_sent'
      ? t('meter.transfer.not_sent')
      : t(`meter.transfer.${status.kind}`, { time: dates.formatTimestamp(status.sentAt) });

  return (
    <View aria-live="polite" style={styles.line}>
      <DotLabel dotColor={status.kind === 'sent' ? 'success' : 'warning'} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
});
