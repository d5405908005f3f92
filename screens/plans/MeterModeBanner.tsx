import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MODE_ICONS } from '../../components/modeIcons';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useAccount, useAccountData } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useActiveMeter, useBaselineConfig, useConfig } from '../../context/useMeterStores';
import type { Mode } from '../../domain/entities';
import { PLAN_MODES, type PlanKind } from '../../domain/plans';
import { type ModeWarning, selectModeWarning } from '../../stores/plans';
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
  const baseline = useBaselineConfig();
  const warning = useAccountData((data) => selectModeWarning(data, kind, id, baseline));

  if (!meter || !warning) return fallback;
  return <WarningBanner serial={meter.serial} mode={PLAN_MODES[kind]} warning={warning} />;
}

interface WarningBannerProps {
  serial: string;
  mode: Mode;
  warning: ModeWarning;
}

function WarningBanner({ serial, mode, warning }: WarningBannerProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { transferStore } = useAccount().meter;
  const config = useConfig(serial);
  const runAction = useGuardedAction();
  const transfer = useMeterTransfer();
  const isWrongMode = warning === 'wrong_mode';
  const pool = quantities.formatPoolLength(config.poolLength, config.poolUnit);

  async function sendMode(): Promise<void> {
    // Saving an unchanged configuration could overwrite another phone's edit.
    if (config.mode !== mode) await transferStore.getState().saveConfig(serial, { mode });
    await transfer.startTransfer({
      sendRecord: (transfers) => transfers.sendConfig(),
      successTitle: t(`plans.mode.${mode}.done`),
    });
  }

  return (
    <>
      <Banner
        icon={MODE_ICONS[mode]}
        title={isWrongMode ? t(`plans.mode.${mode}.title`) : t('meter.unsentConfig')}
        message={isWrongMode ? t(`plans.mode.${mode}.message`, { pool }) : undefined}
        action={{
          label: isWrongMode ? t('plans.mode.action') : t('meter.transfer.send'),
          isBusy: transfer.attempt.kind === 'running',
          onPress: () => runAction(sendMode),
        }}
      />
      <TransferFailureSheet transfer={transfer} />
    </>
  );
}
