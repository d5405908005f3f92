import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';

import { PLATFORMS } from './platforms';
import type { PlatformConnection } from './usePlatformConnection';

export function ConnectionFailureDialog({
  connection,
}: {
  connection: PlatformConnection;
}): ReactNode {
  const { t } = useTranslation();
  const { platform, failure, startConnection, dismissFailure } = connection;
  const { name } = PLATFORMS[platform];
  if (!failure) return null;

  return (
    <Dialog
      title={t(`exports.link.failures.${failure}.title`, { name })}
      message={t(`exports.link.failures.${failure}.message`, { name })}
      confirmLabel={t('common.retry')}
      cancelLabel={t('exports.link.notNow')}
      onConfirm={startConnection}
      onCancel={dismissFailure}
    />
  );
}
