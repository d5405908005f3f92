import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useToast } from '../../components/useToast';
import { useAccount, useAccountData } from '../../context/AccountContext';
import type { PlanKind } from '../../domain/plans';
import { deletePlan } from '../../stores/plans';

interface PlanMenuProps {
  kind: PlanKind;
  id: string;
  name: string;
  /** Delete follows them if the plan is stored. */
  actions: MenuAction[];
  deleteMessage: string;
  onDeleted?: () => void;
}

export function PlanMenu({
  kind,
  id,
  name,
  actions,
  deleteMessage,
  onDeleted,
}: PlanMenuProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const isStored = useAccountData((data) => data[kind][id]?.deleted === false);
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);

  async function confirmDeletion(): Promise<void> {
    setOverlay(null);
    if (!(await runAction(() => deletePlan(database, kind, id)))) return;
    showToast({ tone: 'success', title: t(`${kind}.toasts.deleted`) });
    onDeleted?.();
  }

  const deleteAction: MenuAction = {
    label: t(`${kind}.menu.delete`),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setOverlay('delete'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('plans.menu.open', { name })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={name}
          actions={isStored ? [...actions, deleteAction] : actions}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'delete' && (
        <Dialog
          isDestructive
          title={t('plans.delete.title', { name })}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
