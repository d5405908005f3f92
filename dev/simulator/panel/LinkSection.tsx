import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeMeterLink } from '../../meter/FakeMeterLink';
import { FRAME_FAULT_KINDS, type FrameFaultKind, type LinkFault } from '../../meter/linkFaults';

import { ChoiceRow, ControlRow, PanelSection, RangeRow } from './controls';

const DEFAULT_FRAME_COUNT = 20;
const MAX_FRAME_COUNT = 100;

const SPEED_OPTIONS = [
  { value: 500, label: '0.5 kB/s' },
  { value: 3000, label: '3 kB/s' },
  { value: 40_000, label: '40 kB/s' },
  { value: null, label: 'Instant' },
];

const FAULT_LABELS: Record<FrameFaultKind, string> = {
  drop: 'Drop link',
  lose: 'Lose',
  reorder: 'Reorder',
  delay: 'Delay',
  corrupt: 'Corrupt',
};

export function LinkSection({ link }: { link: FakeMeterLink }): ReactNode {
  const { bytesPerSecond, pendingFaults } = useStore(link.store);
  const [afterFrameCount, setAfterFrameCount] = useState(DEFAULT_FRAME_COUNT);

  return (
    <PanelSection title="Link">
      <ChoiceRow
        label="Speed"
        options={SPEED_OPTIONS}
        value={bytesPerSecond}
        onChange={(value) => link.setState({ bytesPerSecond: value })}
      />
      <RangeRow
        label="Fault after"
        value={afterFrameCount}
        max={MAX_FRAME_COUNT}
        valueText={`${afterFrameCount} frames`}
        onChange={setAfterFrameCount}
      />
      <ControlRow label="Add fault">
        {FRAME_FAULT_KINDS.map((kind) => (
          <button key={kind} onClick={() => link.injectFault({ kind, afterFrameCount })}>
            {FAULT_LABELS[kind]}
          </button>
        ))}
      </ControlRow>
      {pendingFaults.length > 0 && (
        <ControlRow label="Pending">
          <span className="pending-faults">{pendingFaults.map(describeFault).join(', ')}</span>
          <button onClick={() => link.clearFaults()}>Clear</button>
        </ControlRow>
      )}
    </PanelSection>
  );
}

function describeFault(fault: LinkFault): string {
  if (fault.kind === 'drop_after_workouts') return `Drop link after swim ${fault.workoutCount}`;
  return `${FAULT_LABELS[fault.kind]} after frame ${fault.afterFrameCount}`;
}
