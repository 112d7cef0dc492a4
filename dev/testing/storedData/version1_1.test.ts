// What version 1.1 adds to the stored data. When a test fails, add a migration: the samples never change.
import { createSessionStorage } from '../../../src/services/auth/sessionStorage';

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

test.each(['active', 'deleted', 'lost'])(
  'a signed-out account with status %s loads',
  async status => {
    const preferenceItems = {
      'orphanedAccounts.2': `[{"id":"${ACCOUNT_ID}","email":"sample@example.com","hasPassword":true,"status":"${status}"}]`,
    };
    const preferences = { getItem: async key => preferenceItems[key] ?? null };
    expect(
      await createSessionStorage({ preferences }).loadOrphanedAccounts(),
    ).toMatchObject([{ id: ACCOUNT_ID, email: 'sample@example.com', status }]);
  },
);
