import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { BluetoothState } from '../../../services/meter/MeterLink';
import type { FakeMeterLink } from '../../meter/FakeMeterLink';
import type { PhoneFaultStore } from '../phoneFaults';

import { ChoiceRow, ControlRow, PanelSection, ToggleButton } from './controls';

const BLUETOOTH_OPTIONS: { value: BluetoothState; label: string }[] = [
  { value: 'ready', label: 'On' },
  { value: 'powered_off', label: 'Off' },
  { value: 'permission_not_requested', label: 'Not asked' },
  { value: 'permission_denied', label: 'Denied' },
  { value: 'unknown', label: 'Unknown' },
  { value: 'location_off', label: 'Location off' },
  { value: 'unsupported', label: 'No BLE' },
];

interface PhoneSectionProps {
  link: FakeMeterLink;
  faultStore: PhoneFaultStore;
}

export function PhoneSection({ link, faultStore }: PhoneSectionProps): ReactNode {
  const { bluetoothState, grantsPermission } = useStore(link.store);
  const { isOffline, isStorageFull } = useStore(faultStore);

  return (
    <PanelSection title="Phone">
      <ChoiceRow
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={bluetoothState}
        onChange={(value) => link.setState({ bluetoothState: value })}
      />
      <ControlRow label="Faults">
        <ToggleButton
          label="Offline"
          isOn={isOffline}
          onChange={(isOn) => faultStore.setState({ isOffline: isOn })}
        />
        <ToggleButton
          label="Storage full"
          isOn={isStorageFull}
          onChange={(isOn) => faultStore.setState({ isStorageFull: isOn })}
        />
        <ToggleButton
          label="Refuse permission"
          isOn={!grantsPermission}
          onChange={(isOn) => link.setState({ grantsPermission: !isOn })}
        />
      </ControlRow>
    </PanelSection>
  );
}
