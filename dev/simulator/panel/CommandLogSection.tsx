import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeMeter } from '../../meter/FakeMeter';

import { PanelSection } from './controls';

const VISIBLE_COMMAND_COUNT = 4;

export function CommandLogSection({ meter }: { meter: FakeMeter }): ReactNode {
  const commands = useStore(meter.store, (state) => state.commands);
  const lines = commands.slice(-VISIBLE_COMMAND_COUNT).map((command) => JSON.stringify(command));

  return (
    <PanelSection title="Last commands received">
      <pre>{lines.length > 0 ? lines.join('\n') : 'None yet'}</pre>
    </PanelSection>
  );
}
