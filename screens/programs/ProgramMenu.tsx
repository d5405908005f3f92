import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionSheet';
import { useAccountData } from '../../context/AccountContext';
import { selectActivePlan } from '../../stores/plans';
import { PlanMenu } from '../plans/PlanMenu';

interface ProgramMenuProps {
  id: string;
  name: string;
  actions: MenuAction[];
  onDeleted?: () => void;
}

export function ProgramMenu(menuProps: ProgramMenuProps): ReactNode {
  const { t } = useTranslation();
  const isActive = useAccountData(
    (data) => selectActivePlan(data, 'programs')?.id === menuProps.id,
  );
  const deleteMessage = isActive
    ? t('programs.delete.activeMessage')
    : t('programs.delete.message');

  return <PlanMenu kind="programs" deleteMessage={deleteMessage} {...menuProps} />;
}
