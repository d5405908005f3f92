import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../domain/entities';
import type { AccountData } from '../services/storage/AccountData';
import type { Account } from '../stores/account';
import type { BackupState } from '../stores/backupStore';
import { selectSettings } from '../stores/settings';

import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** `selector` must return a stored value or a primitive; derive lists with `useMemo`. */
export function useAccountData<Slice>(selector: (data: AccountData) => Slice): Slice {
  return useStore(useAccount().database.cache, selector);
}

export function useBackup<Slice>(selector: (state: BackupState) => Slice): Slice {
  return useStore(useAccount().backupStore, selector);
}

export function useSettings(): Settings {
  return useAccountData(selectSettings);
}
