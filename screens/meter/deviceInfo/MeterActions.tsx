import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAccount, useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { useConfig, useConnection } from '../../../context/useMeterStores';
import { selectNotBackedUpIds } from '../../../stores/meter/selectors';
import { useHasUnsentConfig } from '../transfer/useTransferStatus';

export function MeterActions({ serial }: { serial: string }): ReactNode {
  return (
    <RowGroup>
      <ConfigurationRow serial={serial} />
      <ClearFlashRow />
    </RowGroup>
  );
}

function ConfigurationRow({ serial }: { serial: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quantities } = useFormatters();
  const { mode, poolLength, poolUnit, tempoBpm } = useConfig(serial);
  const hasUnsentConfig = useHasUnsentConfig(serial);
  const summaryParts = [
    t(`common.modes.${mode}`),
    mode === 'pool' && quantities.formatPoolLength(poolLength, poolUnit),
    tempoBpm !== null && t('configuration.tempo.summary', { bpm: tempoBpm }),
    hasUnsentConfig && t('configuration.notSent'),
  ];

  return (
    <ListRow
      icon="options-outline"
      title={t('configuration.title')}
      subtitle={summaryParts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Configuration')}
    />
  );
}

function ClearFlashRow(): ReactNode {
  const { t } = useTranslation();
  const { clearFlashStore } = useAccount().meter;
  const isErasing = useStore(clearFlashStore, ({ status }) => status.kind === 'erasing');
  const workoutIds = useConnection((state) => state.workoutIds);
  const newWorkoutCount = useConnection((state) => state.newWorkoutCount);
  const unreadableCount = useConnection((state) => state.unreadableWorkoutCount);
  const queuedCount = useAccountData((data) => selectNotBackedUpIds(data, workoutIds ?? []).length);

  function describeContents(): string {
    if (!workoutIds) return t('meter.clear.hint.unknown');
    if (workoutIds.length === 0) return t('meter.clear.hint.empty');
    if (newWorkoutCount > 0) return t('meter.clear.hint.new', { count: newWorkoutCount });
    if (unreadableCount > 0) return t('sync.unreadable.title', { count: unreadableCount });
    if (queuedCount > 0) return t('meter.clear.hint.notBackedUp', { count: queuedCount });
    return t('meter.clear.hint.backedUp', { count: workoutIds.length });
  }

  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={t('meter.clear.action')}
      subtitle={isErasing ? t('meter.clear.erasing') : describeContents()}
      isDisabled={isErasing}
      onPress={() => clearFlashStore.getState().prepareClear()}
    />
  );
}
