import type { AccountStatus, Reauthentication } from '@furrowline/contracts';
import { HttpError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import type { IdentityVerifier } from './identityVerifier';
import type { PasswordService } from './passwordService';
import type { ServiceContext } from './ServiceContext';

export interface AccountDeletionService {
  deleteAccount(
    accountId: string,
    reauthentication: Reauthentication,
  ): Promise<void>;
  getAccountStatus(accountId: string): Promise<AccountStatus>;
}

export function createAccountDeletionService(
  { repositories: { accounts } }: ServiceContext,
  passwords: PasswordService,
  identityVerifier: IdentityVerifier,
): AccountDeletionService {
  async function reauthenticateAccount(
    accountId: string,
    { password, proof }: Reauthentication,
  ): Promise<StoredAccount | undefined> {
    if (proof) {
      const { identity } = await identityVerifier.verifyProof(proof);
      await identityVerifier.consumeProof(proof);
      return accounts.findByIdentity(identity);
    }
    const email = (await accounts.findById(accountId))?.email;
    return email && password
      ? passwords.verifyCredentials({ email, password })
      : undefined;
  }

  return {
    async deleteAccount(accountId, reauthentication) {
      const account = await reauthenticateAccount(accountId, reauthentication);
      if (account?.id !== accountId) {
        throw reauthentication.proof
          ? new HttpError(403, 'wrong_identity', 'proof is of another account')
          : new HttpError(403, 'wrong_password', 'password is incorrect');
      }
      await accounts.deleteAccount(accountId);
    },

    // In this order, a concurrent deletion cannot read as `lost`.
    async getAccountStatus(accountId) {
      if (await accounts.findById(accountId)) {
        return 'active';
      }
      return (await accounts.hasTombstone(accountId)) ? 'deleted' : 'lost';
    },
  };
}
