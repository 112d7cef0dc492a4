import path from 'node:path';
import { parseArgs } from 'node:util';
import { CATALOG_NAMES } from '@furrowline/contracts';
import { readCatalogFile } from './catalogs/readCatalogFile';
import { databaseEnvironmentSchema, parseEnvironment } from './environment';
import {
  BACKEND_ENVIRONMENT_FILE,
  loadEnvironmentFile,
  runMain,
} from './process';
import { openPostgres } from './repositories/postgres/openPostgres';

const USAGE =
  'Usage: npm run load -w backend -- <dealers|support-items> <CSV or JSON file> [--encoding <name>] [--dry-run]';

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string' }, 'dry-run': { type: 'boolean' } },
  });
  const name = CATALOG_NAMES.find(candidate => candidate === positionals[0]);
  if (!name || positionals.length !== 2) {
    throw new Error(USAGE);
  }
  // npm runs a workspace's script in that workspace. INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[1]);
  const entries = await readCatalogFile(name, filePath, values.encoding);
  if (values['dry-run']) {
    console.log(JSON.stringify(entries, null, 2));
    return;
  }
  loadEnvironmentFile(BACKEND_ENVIRONMENT_FILE);
  const environment = parseEnvironment(databaseEnvironmentSchema, process.env);
  const storage = await openPostgres(environment.DATABASE_URL);
  await storage.repositories.catalogs.replaceEntries(name, entries);
  await storage.close();
  console.log(`Replaced ${name} with ${entries.length} entries`);
});
