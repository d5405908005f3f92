import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccountData } from '../../../context/AccountContext';
import { useSession } from '../../../context/SessionContext';

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSession((session) => session.signOut);
  const runAction = useGuardedAction();
  const changeCount = useAccountData(({ queue }) => queue.length);
  const hasChanges = changeCount > 0;

  return (
    <Dialog
      title={t('account.signOut.title')}
      message={
        hasChanges
          ? t('account.signOut.waiting', { count: changeCount })
          : t('account.signOut.backedUp')
      }
      confirmLabel={hasChanges ? t('account.signOut.anyway') : t('account.signOut.label')}
      isDestructive={hasChanges}
      onConfirm={() => runAction(signOut)}
      onCancel={onCancel}
    />
  );
}
