import type { Repositories } from '../../../backend/src/repositories/Repositories';
import { hashPassword } from '../../../backend/src/services/passwordService';
import { EMPTY_ACCOUNT, FARM_ACCOUNT } from './demoAccounts';

/** Adds whichever demo data is absent, and never overwrites. */
export async function seedDemoData(repositories: Repositories): Promise<void> {
  for (const { id, email, password } of [FARM_ACCOUNT, EMPTY_ACCOUNT]) {
    const passwordHash = await hashPassword(password);
    await repositories.accounts.insertAccount({ id, email, passwordHash });
  }
}
