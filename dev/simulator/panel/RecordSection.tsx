import type { ReactNode } from 'react';

import { supportsOpenWater } from '../../../domain/meter/device';
import type { Clock } from '../../../services/clock';
import type { FakeMeter } from '../../meter/FakeMeter';
import { recordOpenWaterSwim, recordPoolSwim } from '../simulatorActions';

import { ControlRow, PanelSection } from './controls';

const TURN_ERRORS = [
  { turnError: 'missed_turn', label: 'Missed turn' },
  { turnError: 'false_turn', label: 'False turn' },
] as const;

const DEFECTS = [
  { defect: 'corrupt', label: 'Corrupt' },
  { defect: 'oversized', label: 'Oversized' },
  { defect: 'endless', label: 'Endless' },
  { defect: 'silent', label: 'No reply' },
] as const;

export function RecordSection({ meter, clock }: { meter: FakeMeter; clock: Clock }): ReactNode {
  return (
    <PanelSection title="Record a swim">
      <ControlRow label="Readable">
        <button onClick={() => recordPoolSwim(meter, clock)}>Pool</button>
        <button
          disabled={!supportsOpenWater(meter)}
          onClick={() => recordOpenWaterSwim(meter, clock)}
        >
          Open water
        </button>
        {TURN_ERRORS.map(({ turnError, label }) => (
          <button key={turnError} onClick={() => recordPoolSwim(meter, clock, { turnError })}>
            {label}
          </button>
        ))}
      </ControlRow>
      <ControlRow label="Unreadable">
        {DEFECTS.map(({ defect, label }) => (
          <button key={defect} onClick={() => recordPoolSwim(meter, clock, { defect })}>
            {label}
          </button>
        ))}
      </ControlRow>
    </PanelSection>
  );
}
