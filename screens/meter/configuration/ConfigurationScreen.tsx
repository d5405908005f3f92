import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PoolLengthPicker } from '../../../components/PoolLengthPicker';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useActiveMeter } from '../../../context/useMeterStores';
import type { Meter, Mode } from '../../../domain/entities';
import { NoMeterScreen } from '../failure/NoMeterScreen';
import { SendToMeterButton } from '../transfer/SendToMeterButton';
import { TransferStatusLabel } from '../transfer/TransferStatusLabel';
import { useMeterTransfer } from '../transfer/useMeterTransfer';

import { ModeControl } from './ModeControl';
import { OpenWaterCard } from './OpenWaterCard';
import { TempoCard } from './TempoCard';
import { useConfigEditor } from './useConfigEditor';
import { VoiceCard } from './VoiceCard';

export function ConfigurationScreen(): ReactNode {
  const { t } = useTranslation();
  const meter = useActiveMeter();

  if (!meter) return <NoMeterScreen title={t('configuration.title')} />;
  return <ConfigurationForm key={meter.serial} meter={meter} />;
}

function ConfigurationForm({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const editor = useConfigEditor(meter.serial);
  const [isPoolLengthValid, setIsPoolLengthValid] = useState(true);

  function changeMode(mode: Mode): void {
    // Leaving pool mode unmounts the length field, and its invalid text with it.
    setIsPoolLengthValid(true);
    editor.changeConfig({ mode });
  }

  return (
    <Screen
      header={<StackHeader title={t('configuration.title')} />}
      footer={<SendControls serial={meter.serial} isDisabled={!isPoolLengthValid} />}
    >
      <ModeControl meter={meter} mode={editor.config.mode} onChange={changeMode} />
      {editor.config.mode === 'pool' ? (
        <PoolLengthPicker
          pool={editor.config}
          onChange={editor.changeConfig}
          onValidityChange={setIsPoolLengthValid}
        />
      ) : (
        <OpenWaterCard poolUnit={editor.config.poolUnit} />
      )}
      <VoiceCard {...editor} />
      <TempoCard {...editor} />
    </Screen>
  );
}

function SendControls({ serial, isDisabled }: { serial: string; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const transfer = useMeterTransfer();

  function sendConfig(): void {
    void transfer.startTransfer({
      sendRecord: (transfers) => transfers.sendConfig(),
      successTitle: t('configuration.sent'),
    });
  }

  return (
    <>
      <TransferStatusLabel kind="config" recordId={serial} />
      <SendToMeterButton transfer={transfer} isDisabled={isDisabled} onPress={sendConfig} />
    </>
  );
}
