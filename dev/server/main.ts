import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  loadEnvironmentFile,
  runMain,
  waitForShutdownSignal,
} from '../../backend/src/process';
import { EMPTY_ACCOUNT, FARM_ACCOUNT } from './demo/demoAccounts';
import { startDevServer } from './startDevServer';

const DEFAULT_PORT = 5173;

runMain(async () => {
  loadEnvironmentFile(path.join(__dirname, '../../.env'));
  const { values } = parseArgs({
    options: {
      production: { type: 'boolean' },
      temporary: { type: 'boolean' },
    },
  });
  const databaseUrl = process.env.DATABASE_URL;
  const server = await startDevServer({
    port: Number(process.env.FURROWLINE_DEV_PORT || DEFAULT_PORT),
    databaseUrl,
    isProduction: values.production,
    isTemporary: values.temporary,
  });
  const backendDescription = databaseUrl
    ? 'PostgreSQL'
    : 'fake server, because DATABASE_URL is not set';
  console.log(`
  Furrowline     ${server.url}
  Backend        ${backendDescription}
  Demo farm      ${FARM_ACCOUNT.email} / ${FARM_ACCOUNT.password}
  Empty account  ${EMPTY_ACCOUNT.email} / ${EMPTY_ACCOUNT.password}
`);
  await waitForShutdownSignal();
  await server.close();
});
