import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBusyAction } from '../../components/useBusyAction';
import { useToast } from '../../components/useToast';
import { useAccount } from '../../context/AccountContext';
import type { ExportPlatform } from '../../domain/entities';
import { type ConnectionFailure, connectPlatform } from '../../stores/exports';

import { PLATFORMS } from './platforms';

export interface PlatformConnection {
  platform: ExportPlatform;
  isConnecting: boolean;
  /** `ConnectionFailureDialog` explains it. */
  failure: ConnectionFailure | null;
  startConnection: () => void;
  dismissFailure: () => void;
}

export function usePlatformConnection(platform: ExportPlatform): PlatformConnection {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const { isBusy, runAction } = useBusyAction();
  const [failure, setFailure] = useState<ConnectionFailure | null>(null);
  const { name } = PLATFORMS[platform];

  async function runConnection(): Promise<void> {
    const outcome = await connectPlatform(account, platform);
    if (outcome === 'connected') {
      showToast({ tone: 'success', title: t('exports.link.done', { name }) });
    } else if (outcome !== 'cancelled') {
      setFailure(outcome);
    }
  }

  function startConnection(): void {
    // The system browser holds one authorization page at a time.
    if (isBusy) return;
    setFailure(null);
    void runAction(runConnection);
  }

  return {
    platform,
    isConnecting: isBusy,
    failure,
    startConnection,
    dismissFailure: () => setFailure(null),
  };
}
