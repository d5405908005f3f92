import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { useBusyAction } from '../../components/useBusyAction';
import { useToast } from '../../components/useToast';
import { useAccount } from '../../context/AccountContext';
import type { ExportPlatform } from '../../domain/entities';
import { disconnectPlatform } from '../../stores/exports';

import { PLATFORMS } from './platforms';

interface DisconnectDialogProps {
  platform: ExportPlatform;
  onClose: () => void;
}

export function DisconnectDialog({ platform, onClose }: DisconnectDialogProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const { isBusy, runAction } = useBusyAction();
  const { name } = PLATFORMS[platform];

  async function confirmDisconnection(): Promise<void> {
    await disconnectPlatform(account, platform);
    onClose();
    showToast({ tone: 'success', title: t('exports.disconnect.done', { name }) });
  }

  return (
    <Dialog
      isDestructive
      isBusy={isBusy}
      title={t('exports.disconnect.title', { name })}
      message={t('exports.disconnect.message', { name })}
      confirmLabel={t('exports.disconnect.action')}
      onConfirm={() => runAction(confirmDisconnection)}
      onCancel={onClose}
    />
  );
}
