import path from 'node:path';
import { CATALOG_NAMES, MAX_CATALOG_ENTRY_COUNT } from '@furrowline/contracts';
import { readCatalogFile } from '../../../backend/src/catalogs/readCatalogFile';
import type { Repositories } from '../../../backend/src/repositories/Repositories';
import { hashPassword } from '../../../backend/src/services/passwordService';
import { storeRecords } from '../storeRecords';
import { EMPTY_ACCOUNT, FARM_ACCOUNT } from './demoAccounts';
import { createDemoFarm } from './demoFarm';
import { simulateDemoJobs } from './demoJobs';
import { createDemoSupportItems } from './demoSupportItems';

const DEALERS_FILE = path.join(__dirname, 'dealers.csv');

/** Demo entries are renewed, as their URLs hold the port. A catalog with other entries is kept. */
async function seedCatalogs(
  { catalogs }: Repositories,
  appUrl: string,
): Promise<void> {
  const demoEntries = {
    dealers: await readCatalogFile('dealers', DEALERS_FILE),
    'support-items': createDemoSupportItems(appUrl),
  };
  for (const name of CATALOG_NAMES) {
    const entries = await catalogs.listEntries(name, {
      offset: 0,
      limit: MAX_CATALOG_ENTRY_COUNT,
    });
    if (entries.every(({ id }) => id.startsWith('demo-'))) {
      await catalogs.replaceEntries(name, demoEntries[name]);
    }
  }
}

/** Resolves to whether the account was absent. */
async function seedAccount(
  { accounts }: Repositories,
  { id, email, password }: typeof FARM_ACCOUNT,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return accounts.insertAccount({ id, email, passwordHash });
}

async function seedFarm(repositories: Repositories): Promise<void> {
  const farm = await createDemoFarm();
  const jobs = await simulateDemoJobs(farm);
  await storeRecords(repositories, FARM_ACCOUNT.id, { ...farm, jobs });
}

/** Adds whichever demo data is absent, and never overwrites a user's changes. */
export async function seedDemoData(
  repositories: Repositories,
  appUrl: string,
): Promise<void> {
  await seedAccount(repositories, EMPTY_ACCOUNT);
  if (await seedAccount(repositories, FARM_ACCOUNT)) {
    await seedFarm(repositories);
  }
  await seedCatalogs(repositories, appUrl);
}
