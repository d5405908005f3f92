import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupMark } from '../../components/BackupMark';
import { DotLabel } from '../../components/DotLabel';
import { useAccountData } from '../../context/AccountContext';
import type { PlanKind } from '../../domain/plans';
import { selectPlanStatus } from '../../stores/plans';
import type { MeterTransfer } from '../meter/transfer/useMeterTransfer';

const STATUS_COLORS = {
  not_sent: 'inactive',
  sent: 'success',
  changed: 'warning',
  running: 'accent',
} as const;

interface PlanStatusProps {
  kind: PlanKind;
  id: string;
  transfer: MeterTransfer;
}

/** Says whether a plan is on the meter, and marks one that is not backed up. */
export function PlanStatus({ kind, id, transfer }: PlanStatusProps): ReactNode {
  const { t } = useTranslation();
  const storedStatus = useAccountData((data) => selectPlanStatus(data, kind, id));
  const status = transfer.attempt.kind === 'running' ? 'running' : storedStatus;

  return (
    <View style={styles.row}>
      <DotLabel dotColor={STATUS_COLORS[status]} label={t(`${kind}.status.${status}`)} />
      <BackupMark kind={kind} id={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
});
