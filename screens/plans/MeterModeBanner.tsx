import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MODE_ICONS } from '../../components/modeIcons';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useAccount, useAccountData } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useActiveMeter, useConfig } from '../../context/useMeterStores';
import type { Mode } from '../../domain/entities';
import { PLAN_MODES, type PlanKind } from '../../domain/plans';
import { selectNeedsModeSwitch } from '../../stores/plans';
import { TransferFailureSheet } from '../meter/transfer/TransferFailureSheet';
import { useMeterTransfer } from '../meter/transfer/useMeterTransfer';

interface MeterModeBannerProps {
  kind: PlanKind;
  id: string;
  /** Rendered while the meter needs no switch. */
  fallback?: ReactNode;
}

/** Sending a plan does not change the meter's mode, so this offers the mode that the plan needs. */
export function MeterModeBanner({ kind, id, fallback }: MeterModeBannerProps): ReactNode {
  const meter = useActiveMeter();
  const needsModeSwitch = useAccountData((data) => selectNeedsModeSwitch(data, kind, id));

  if (!meter || !needsModeSwitch) return fallback;
  return <ModeSwitchBanner serial={meter.serial} mode={PLAN_MODES[kind]} />;
}

function ModeSwitchBanner({ serial, mode }: { serial: string; mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { transferStore } = useAccount().meter;
  const { poolLength, poolUnit } = useConfig(serial);
  const runAction = useGuardedAction();
  const transfer = useMeterTransfer();

  async function switchMode(): Promise<void> {
    if (!(await runAction(() => transferStore.getState().saveConfig(serial, { mode })))) return;
    await transfer.startTransfer({
      sendRecord: (transfers) => transfers.sendConfig(),
      successTitle: t(`plans.mode.${mode}.done`),
    });
  }

  return (
    <>
      <Banner
        icon={MODE_ICONS[mode]}
        title={t(`plans.mode.${mode}.title`)}
        message={t(`plans.mode.${mode}.message`, {
          pool: quantities.formatPoolLength(poolLength, poolUnit),
        })}
        action={{
          label: t('plans.mode.action'),
          isBusy: transfer.attempt.kind === 'running',
          onPress: switchMode,
        }}
      />
      <TransferFailureSheet transfer={transfer} />
    </>
  );
}
