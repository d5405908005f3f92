import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DotLabel } from '../../../components/DotLabel';
import { TransferStatusLabel } from '../../meter/transfer/TransferStatusLabel';
import { SaveAndSendButtons } from '../../plans/SaveAndSendButtons';
import { useProgramTransfer } from '../useProgramTransfer';

import type { ProgramDraft } from './useProgramDraft';

interface EditorFooterProps {
  draft: ProgramDraft;
  onAddStep: () => void;
}

export function EditorFooter({ draft, onAddStep }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const { transfer, sendProgram } = useProgramTransfer(draft.id);

  if (draft.entries.length === 0) {
    return <Button icon="add" label={t('programs.editor.addStep')} onPress={onAddStep} />;
  }
  return (
    <>
      {draft.hasUnsavedChanges || draft.recordState === 'deleted' ? (
        <View style={styles.status}>
          <DotLabel dotColor="warning" label={t('plans.status.unsaved')} />
        </View>
      ) : (
        draft.recordState === 'live' && <TransferStatusLabel kind="program" recordId={draft.id} />
      )}
      <SaveAndSendButtons
        kind="programs"
        transfer={transfer}
        sendLabel={t('programs.send')}
        saveDraft={draft.saveDraft}
        sendPlan={sendProgram}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
});
