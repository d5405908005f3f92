import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { ExportPlatform } from '../../domain/entities';
import { fetchPlatforms } from '../../services/api/exportsApi';
import { classifyError, type ErrorKind } from '../../utils/classifyError';

type PlatformsResult =
  | { kind: 'loading' }
  | { kind: 'loaded'; platforms: ExportPlatform[] }
  | { kind: 'failed'; errorKind: ErrorKind };

/** Loads the platforms that the server offers. A failed load restarts when the network returns. */
export function useConfiguredPlatforms(): { result: PlatformsResult; retryLoad: () => void } {
  const { http } = useAccount();
  const { deviceEvents } = useServices();
  const [result, setResult] = useState<PlatformsResult>({ kind: 'loading' });

  const retryLoad = useCallback(() => {
    setResult((current) => (current.kind === 'failed' ? { kind: 'loading' } : current));
  }, []);

  useEffect(() => {
    if (result.kind !== 'loading') return;
    fetchPlatforms(http).then(
      (platforms) => setResult({ kind: 'loaded', platforms }),
      (error: unknown) => setResult({ kind: 'failed', errorKind: classifyError(error) }),
    );
  }, [http, result.kind]);

  useEffect(
    () =>
      deviceEvents.subscribeToNetwork((isOnline) => {
        if (isOnline) retryLoad();
      }),
    [deviceEvents, retryLoad],
  );

  return { result, retryLoad };
}
