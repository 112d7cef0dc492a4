import type { CatalogEntry, CatalogName } from '@furrowline/contracts';
import type {
  Identity,
  ResetCode,
  StoredAccount,
} from '../../../backend/src/repositories/AccountRepository';
import type { StoredSession } from '../../../backend/src/repositories/SessionRepository';
import type { AccountRecords } from './recordRepository';

export interface AccountEntry {
  account: StoredAccount;
  identity?: Identity;
  resetCode?: ResetCode;
  sessions: Map<string, StoredSession>;
}

/** The fake server's structured-cloneable data. `accounts` and `records` are keyed by account id. */
export interface MemoryState {
  accounts: Map<string, AccountEntry>;
  catalogs: Map<CatalogName, CatalogEntry[]>;
  deletedAccountIds: Set<string>;
  records: Map<string, AccountRecords>;
}

export function createMemoryState(): MemoryState {
  return {
    accounts: new Map(),
    catalogs: new Map(),
    deletedAccountIds: new Set(),
    records: new Map(),
  };
}
