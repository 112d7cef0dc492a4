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

/** The fake server's data, with maps keyed by account id. It is structured-cloneable. */
export interface MemoryState {
  accounts: Map<string, AccountEntry>;
  records: Map<string, AccountRecords>;
}

export function createMemoryState(): MemoryState {
  return { accounts: new Map(), records: new Map() };
}
