import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one oidc-provider model in memory. The provider checks expiry itself. */
export function createIdentityAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  const createFinder = (key: 'uid' | 'userCode') => async (value: string) =>
    [...payloads.values()].find(payload => payload[key] === value);
  return {
    find: async id => payloads.get(id),
    findByUid: createFinder('uid'),
    findByUserCode: createFinder('userCode'),
    async upsert(id, payload) {
      payloads.set(id, payload);
    },
    async consume(id) {
      const consumed = Math.floor(Date.now() / 1000);
      payloads.set(id, { ...payloads.get(id), consumed });
    },
    async destroy(id) {
      payloads.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) {
          payloads.delete(id);
        }
      }
    },
  };
}
