import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/useToast';

/** Returns a function that explains why the server cannot export a workout that it has refused. */
export function useBackupRejectedToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return () =>
    showToast({
      tone: 'error',
      title: t('exports.backupRejected.title'),
      message: t('exports.backupRejected.message'),
    });
}
