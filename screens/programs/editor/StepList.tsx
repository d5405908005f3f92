import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { LIST_CONTENT_STYLE } from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { SIZES } from '../../../context/theme';
import type { StepEntry } from '../../../domain/programs/stepEdits';

import { StepRow } from './StepRow';
import type { ProgramDraft } from './useProgramDraft';

/** Limits the list's pan gesture to vertical moves, which leaves the back gesture working. */
const DRAG_ACTIVATION_DISTANCE = 10;

interface StepListProps {
  draft: ProgramDraft;
  header: ReactElement;
  footer: ReactElement;
  onEdit: (entry: StepEntry) => void;
}

export function StepList({ draft, header, footer, onEdit }: StepListProps): ReactNode {
  const { haptics } = useServices();
  // react-native-draggable-flatlist 4.0.3 resets its drag state only when the keys change. Without
  // new keys after a drop in place, it keeps auto-scrolling back to the dropped row.
  const [keyVersion, setKeyVersion] = useState(0);
  const rows = draft.entries.map((entry) => ({ key: `${keyVersion}/${entry.key}`, entry }));

  function dropStep(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) setKeyVersion((version) => version + 1);
    else draft.editSteps({ kind: 'move', fromIndex, toIndex });
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { entry }, drag, isActive }) => (
        <StepRow
          step={entry.step}
          unit={draft.content.distanceUnit}
          isDragging={isActive}
          onPress={() => onEdit(entry)}
          onDragStart={drag}
        />
      )}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playTick()}
      onPlaceholderIndexChange={() => haptics.playTick()}
      onDragEnd={({ from, to }) => dropStep(from, to)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SIZES.gap, paddingBottom: 8 },
  footer: { flexGrow: 1, paddingTop: 8 },
});
