import { useShallow } from 'zustand/react/shallow';

import { useAccountData } from '../../../context/AccountContext';
import { useBaselineConfig } from '../../../context/useMeterStores';
import type { Transfer } from '../../../domain/entities';
import type { TransferStatus } from '../../../domain/meter/transfers';
import { selectConfigStatus, selectTransferStatus } from '../../../stores/meter/selectors';

/** The status on the active meter. A configuration's `recordId` is its serial. */
export function useTransferStatus(kind: Transfer['kind'], recordId: string): TransferStatus {
  const baseline = useBaselineConfig();

  return useAccountData(
    useShallow((data) =>
      kind === 'config'
        ? selectConfigStatus(data, recordId, baseline)
        : selectTransferStatus(data, kind, recordId),
    ),
  );
}

/** True if the user has chosen values that the meter lacks. An unedited default does not count. */
export function useHasUnsentConfig(serial: string): boolean {
  const status = useTransferStatus('config', serial);
  const isStored = useAccountData((data) => serial in data.configs);
  return isStored && status.kind !== 'sent';
}
