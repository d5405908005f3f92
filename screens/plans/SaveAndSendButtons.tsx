import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/useToast';
import type { PlanKind } from '../../domain/plans';
import { SendToMeterButton } from '../meter/transfer/SendToMeterButton';
import type { MeterTransfer } from '../meter/transfer/useMeterTransfer';

interface SaveAndSendButtonsProps {
  kind: PlanKind;
  transfer: MeterTransfer;
  sendLabel: string;
  canSave?: boolean;
  canSend?: boolean;
  /** Resolves to true once the stored plan matches the draft. */
  saveDraft: () => Promise<boolean>;
  /** Sends the stored plan. */
  sendPlan: () => Promise<void>;
}

export function SaveAndSendButtons({
  kind,
  transfer,
  sendLabel,
  canSave = true,
  canSend = true,
  saveDraft,
  sendPlan,
}: SaveAndSendButtonsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  async function savePlan(): Promise<void> {
    if (await saveDraft()) showToast({ tone: 'success', title: t(`${kind}.toasts.saved`) });
  }

  async function saveAndSendPlan(): Promise<void> {
    if (await saveDraft()) await sendPlan();
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.save')}
        isDisabled={!canSave}
        onPress={savePlan}
      />
      <SendToMeterButton
        transfer={transfer}
        label={sendLabel}
        isDisabled={!canSave || !canSend}
        onPress={saveAndSendPlan}
        style={styles.sendButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 4 },
  sendButton: { flex: 1 },
});
