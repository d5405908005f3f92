import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/useToast';
import { useBackup } from '../../context/AccountContext';

/** Shows one toast for a timeout and one for a failed write, until a backup succeeds again. */
export function useBackupFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const failure = useBackup((backup) => backup.failure);
  const shownFailures = useRef(new Set<string>());

  useEffect(() => {
    if (failure === null) shownFailures.current.clear();
    if (failure !== 'timeout' && failure !== 'storage') return;
    if (shownFailures.current.has(failure)) return;

    shownFailures.current.add(failure);
    showToast({
      tone: 'error',
      title: t('backup.paused'),
      message: t(`backup.failures.${failure}`),
    });
  }, [failure, showToast, t]);
}
