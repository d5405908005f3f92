import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionSheet';
import { StackHeader } from '../../../components/StackHeader';
import { ProgramMenu } from '../ProgramMenu';

import type { ProgramDraft } from './useProgramDraft';

interface EditorHeaderProps {
  draft: ProgramDraft;
  onRename: () => void;
  onDeleted: () => void;
}

export function EditorHeader({ draft, onRename, onDeleted }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { name, distanceUnit: unit } = draft.content;
  const otherUnit = unit === 'm' ? 'yd' : 'm';
  const actions: MenuAction[] = [
    { label: t('programs.editor.rename'), icon: 'pencil-outline', onPress: onRename },
    {
      label: t(`programs.menu.useUnit.${otherUnit}`),
      subtitle: t('programs.menu.useUnitHint', { unit, otherUnit }),
      icon: 'swap-horizontal',
      onPress: () => draft.setDistanceUnit(otherUnit),
    },
  ];

  return (
    <StackHeader
      title={draft.recordState === 'new' ? t('programs.create') : t('programs.editor.title')}
    >
      <ProgramMenu id={draft.id} name={name} actions={actions} onDeleted={onDeleted} />
    </StackHeader>
  );
}
