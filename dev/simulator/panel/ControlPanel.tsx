import { type ReactNode, useState } from 'react';

import type { Clock } from '../../../services/clock';
import type { FakeMeterLink } from '../../meter/FakeMeterLink';
import type { PhoneFaultStore } from '../phoneFaults';
import { resetSimulator } from '../simulatorActions';

import { CommandLogSection } from './CommandLogSection';
import { GuidedSwimSection } from './GuidedSwimSection';
import { LinkSection } from './LinkSection';
import { MeterStateSection } from './MeterStateSection';
import { MeterTabs } from './MeterTabs';
import { PhoneSection } from './PhoneSection';
import { RecordSection } from './RecordSection';

export interface ControlPanelProps {
  link: FakeMeterLink;
  phoneFaultStore: PhoneFaultStore;
  clock: Clock;
}

export function ControlPanel({ link, phoneFaultStore, clock }: ControlPanelProps): ReactNode {
  const [meter, setMeter] = useState(link.meters[0]);

  function resetAll(): void {
    resetSimulator(link, clock);
    phoneFaultStore.setState(phoneFaultStore.getInitialState());
  }

  if (!meter) return null;
  return (
    <>
      <header>
        <hgroup>
          <h1>Meter simulator</h1>
          <p>The app reads a meter at each Sync and in Device info.</p>
        </hgroup>
        <button onClick={resetAll}>Reset</button>
      </header>
      <MeterTabs meters={link.meters} selectedMeter={meter} onSelect={setMeter} />
      <RecordSection meter={meter} clock={clock} />
      <GuidedSwimSection key={meter.serial} meter={meter} clock={clock} />
      <MeterStateSection meter={meter} />
      <LinkSection link={link} />
      <PhoneSection link={link} faultStore={phoneFaultStore} />
      <CommandLogSection meter={meter} />
    </>
  );
}
