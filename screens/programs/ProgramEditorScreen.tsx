import { type ReactNode, useEffect, useState } from 'react';

import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useServices } from '../../context/ServicesContext';
import type { StepEntry } from '../../domain/programs/stepEdits';
import { createDefaultStep } from '../../domain/programs/steps';
import type { ScreenProps } from '../../navigation/routes';
import { PlanNameSheet } from '../plans/PlanNameSheet';

import { EditorFooter } from './editor/EditorFooter';
import { EditorHeader } from './editor/EditorHeader';
import { EditorNotice } from './editor/EditorNotice';
import { StepList } from './editor/StepList';
import { StepListFooter } from './editor/StepListFooter';
import { StepSheet } from './editor/StepSheet';
import { useProgramDraft } from './editor/useProgramDraft';
import { ProgramOverview } from './ProgramOverview';

export function ProgramEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProgramEditor'>): ReactNode {
  const { generateId } = useServices();
  const draft = useProgramDraft(route.params?.programId);
  const [editedEntry, setEditedEntry] = useState<StepEntry | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  // In an effect, so that the guard is already off when the screen closes.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function addStep(): void {
    setEditedEntry({ key: generateId(), step: createDefaultStep(draft.entries.length) });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <EditorHeader
          draft={draft}
          onRename={() => setIsRenaming(true)}
          onDeleted={() => setIsClosing(true)}
        />
      }
      footer={<EditorFooter draft={draft} onAddStep={addStep} />}
    >
      <StepList
        draft={draft}
        header={
          <>
            <ProgramOverview program={draft.content} onRename={() => setIsRenaming(true)} />
            {!isClosing && <EditorNotice draft={draft} />}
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
