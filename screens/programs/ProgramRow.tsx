import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionSheet';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useToast } from '../../components/useToast';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { Program } from '../../domain/entities';
import { copyProgram } from '../../stores/programs';
import { TransferFailureSheet } from '../meter/transfer/TransferFailureSheet';
import { PlanRow } from '../plans/PlanRow';
import { PlanStatus } from '../plans/PlanStatus';

import { ProgramMenu } from './ProgramMenu';
import { ProgramSummary } from './ProgramSummary';
import { useProgramTransfer } from './useProgramTransfer';

export function ProgramRow({ program }: { program: Program }): ReactNode {
  const { id, name } = program;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { transfer, sendProgram } = useProgramTransfer(id);
  const duplicateAction = useDuplicateAction(program);
  const sendAction: MenuAction = {
    label: t('meter.transfer.send'),
    subtitle: t('programs.menu.sendHint'),
    icon: 'bluetooth',
    onPress: sendProgram,
  };

  return (
    <PlanRow
      summary={
        <ProgramSummary program={program}>
          <PlanStatus kind="programs" id={id} transfer={transfer} />
        </ProgramSummary>
      }
      onPress={() => navigation.navigate('ProgramEditor', { programId: id })}
    >
      <ProgramMenu id={id} name={name} actions={[sendAction, duplicateAction]} />
      <TransferFailureSheet transfer={transfer} />
    </PlanRow>
  );
}

function useDuplicateAction(program: Program): MenuAction {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { generateId } = useServices();
  const runAction = useGuardedAction();
  const showToast = useToast();

  async function duplicateProgram(): Promise<void> {
    if (!(await runAction(() => copyProgram(database, generateId(), program)))) return;
    showToast({ tone: 'success', title: t('programs.toasts.duplicated') });
  }

  return { label: t('programs.menu.duplicate'), icon: 'copy-outline', onPress: duplicateProgram };
}
