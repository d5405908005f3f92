import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { useAccount } from '../../../context/AccountContext';
import { ConnectionHelp } from '../ConnectionHelp';

export function ScanActions(): ReactNode {
  const { t } = useTranslation();
  const { scanStore, pairingStore } = useAccount().meter;
  const { status, resetPairing } = useStore(pairingStore);
  const isHelpInline = useStore(scanStore, (scan) => scan.hasTimedOut && scan.meters.length === 0);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (status.kind === 'pairing') {
    return <Button variant="secondary" label={t('common.cancel')} onPress={resetPairing} />;
  }
  return (
    <>
      {!isHelpInline && (
        <Button variant="plain" label={t('meter.help.title')} onPress={() => setIsHelpOpen(true)} />
      )}
      {isHelpOpen && (
        <BottomSheet title={t('meter.help.title')} onClose={() => setIsHelpOpen(false)}>
          <ConnectionHelp />
        </BottomSheet>
      )}
    </>
  );
}
