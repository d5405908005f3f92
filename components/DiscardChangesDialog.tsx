import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
