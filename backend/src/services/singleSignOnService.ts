import { randomUUID } from 'node:crypto';
import type { SsoRequest } from '@furrowline/contracts';
import { HttpError } from '../http/HttpError';
import type { StoredAccount } from '../repositories/AccountRepository';
import type { IdentityVerifier, VerifiedIdentity } from './identityVerifier';
import type { PasswordService } from './passwordService';
import type { ServiceContext } from './ServiceContext';

export interface SingleSignOnService {
  /**
   * Returns the account of the request's identity. A new identity gets a new
   * account, or joins the account with its email if it gives that account's password.
   */
  resolveAccount(request: SsoRequest): Promise<StoredAccount>;
}

export function createSingleSignOnService(
  { repositories: { accounts } }: ServiceContext,
  passwords: PasswordService,
  identityVerifier: IdentityVerifier,
): SingleSignOnService {
  async function findAccountToLink(
    email: string | null,
    password: string | undefined,
  ): Promise<StoredAccount | undefined> {
    if (!email || !(await accounts.findByEmail(email))) {
      return undefined;
    }
    if (password === undefined) {
      throw new HttpError(
        409,
        'password_required',
        'password is required to link the account that has this email',
        { email },
      );
    }
    return passwords.authenticateAccount({ email, password });
  }

  async function createAccount({
    identity,
    email,
  }: VerifiedIdentity): Promise<StoredAccount> {
    const account = { id: randomUUID(), email, passwordHash: null };
    await accounts.insertAccount(account, identity);
    // A concurrent first sign-in on another device may have inserted it instead.
    return (await accounts.findByIdentity(identity)) ?? account;
  }

  return {
    async resolveAccount({ password, ...proof }) {
      const { identity, email } = await identityVerifier.verifyProof(proof);
      const linkedAccount = await accounts.findByIdentity(identity);
      const account =
        linkedAccount ?? (await findAccountToLink(email, password));
      await identityVerifier.consumeProof(proof);
      if (account && !linkedAccount) {
        await accounts.linkIdentity(account, identity);
      }
      return account ?? createAccount({ identity, email });
    },
  };
}
