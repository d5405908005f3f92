import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeMeter } from '../../meter/FakeMeter';

const MODEL_NAMES = { full: 'Full model', pool_only: 'Pool only' };

interface MeterTabsProps {
  meters: FakeMeter[];
  selectedMeter: FakeMeter;
  onSelect: (meter: FakeMeter) => void;
}

export function MeterTabs({ meters, selectedMeter, onSelect }: MeterTabsProps): ReactNode {
  return (
    <div className="meter-tabs">
      {meters.map((meter) => (
        <button
          key={meter.serial}
          aria-pressed={meter === selectedMeter}
          onClick={() => onSelect(meter)}
        >
          <strong>{meter.name}</strong> · {MODEL_NAMES[meter.model]}
          <FlashSummary meter={meter} />
        </button>
      ))}
    </div>
  );
}

function FlashSummary({ meter }: { meter: FakeMeter }): ReactNode {
  const { workouts } = useStore(meter.store);

  return (
    <small>
      Swims: {workouts.length} · Flash: {meter.getFlashFreePct()}% free
    </small>
  );
}
