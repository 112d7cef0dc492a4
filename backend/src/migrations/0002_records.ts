import type { Migration } from 'kysely';

export const recordsMigration: Migration = {
  async up() {},
};
