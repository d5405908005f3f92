import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getSignalStrength } from '../../../domain/meter/device';
import type { FakeMeter } from '../../meter/FakeMeter';

import { ChoiceRow, PanelSection, RangeRow } from './controls';

const RSSI_DBM = { strong: -55, fair: -72, weak: -88 };

const SIGNAL_OPTIONS = [
  { value: 'strong', label: 'Strong' },
  { value: 'fair', label: 'Fair' },
  { value: 'weak', label: 'Weak' },
  { value: null, label: 'Out of range' },
] as const;

const REPLY_OPTIONS = [
  { value: null, label: 'Normal' },
  { value: 'FULL', label: 'FULL' },
  { value: 'UNSUPPORTED', label: 'UNSUPPORTED' },
  { value: 'silent', label: 'Silent' },
] as const;

export function MeterStateSection({ meter }: { meter: FakeMeter }): ReactNode {
  const { battery, rssiDbm, isInRange, isSilent, forcedError } = useStore(meter.store);

  function changeSignal(signal: (typeof SIGNAL_OPTIONS)[number]['value']): void {
    meter.setState(signal ? { isInRange: true, rssiDbm: RSSI_DBM[signal] } : { isInRange: false });
  }

  function changeReply(reply: (typeof REPLY_OPTIONS)[number]['value']): void {
    meter.setState(
      reply === 'silent' ? { isSilent: true } : { isSilent: false, forcedError: reply },
    );
  }

  return (
    <PanelSection title="Meter">
      <RangeRow
        label="Battery"
        value={battery}
        max={100}
        valueText={`${battery}%`}
        onChange={(value) => meter.setState({ battery: value })}
      />
      <ChoiceRow
        label="Signal"
        options={SIGNAL_OPTIONS}
        value={isInRange ? getSignalStrength(rssiDbm) : null}
        onChange={changeSignal}
      />
      <ChoiceRow
        label="Replies"
        options={REPLY_OPTIONS}
        value={isSilent ? 'silent' : forcedError}
        onChange={changeReply}
      />
    </PanelSection>
  );
}
