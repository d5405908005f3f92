import { type ReactNode, useState } from 'react';

import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useServices } from '../../context/ServicesContext';
import type { StepEntry } from '../../domain/programs/stepEdits';
import { createDefaultStep } from '../../domain/programs/steps';
import type { ScreenProps } from '../../navigation/routes';
import { MeterModeBanner } from '../plans/MeterModeBanner';
import { PlanNameSheet } from '../plans/PlanNameSheet';
import { RemoteChangeBanner } from '../plans/RemoteChangeBanner';
import { useEditorClosing } from '../plans/useEditorClosing';

import { EditorFooter } from './editor/EditorFooter';
import { EditorHeader } from './editor/EditorHeader';
import { PoolUnitBanner } from './editor/PoolUnitBanner';
import { StepList } from './editor/StepList';
import { StepListFooter } from './editor/StepListFooter';
import { StepSheet } from './editor/StepSheet';
import { useProgramDraft } from './editor/useProgramDraft';
import { ProgramOverview } from './ProgramOverview';

export function ProgramEditorScreen({ route }: ScreenProps<'ProgramEditor'>): ReactNode {
  const { generateId } = useServices();
  const draft = useProgramDraft(route.params?.programId);
  const [editedEntry, setEditedEntry] = useState<StepEntry | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const { isClosing, closeEditor } = useEditorClosing();

  function addStep(): void {
    setEditedEntry({ key: generateId(), step: createDefaultStep(draft.entries.length) });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <EditorHeader draft={draft} onRename={() => setIsRenaming(true)} onDeleted={closeEditor} />
      }
      footer={
        <>
          {!isClosing && <RemoteChangeBanner kind="programs" draft={draft} />}
          <EditorFooter draft={draft} onAddStep={addStep} />
        </>
      }
    >
      <StepList
        draft={draft}
        header={
          <>
            <ProgramOverview program={draft.content} onRename={() => setIsRenaming(true)} />
            <MeterModeBanner kind="programs" id={draft.id} />
            <PoolUnitBanner draft={draft} />
          </>
        }
        footer={<StepListFooter program={draft.content} onAddStep={addStep} />}
        onEdit={setEditedEntry}
      />
      {editedEntry && (
        <StepSheet draft={draft} entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
      {isRenaming && (
        <PlanNameSheet
          kind="programs"
          name={draft.content.name}
          onChange={draft.renameProgram}
          onClose={() => setIsRenaming(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={draft.hasUnsavedChanges && !isClosing} />
    </Screen>
  );
}
