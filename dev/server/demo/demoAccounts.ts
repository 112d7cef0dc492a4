const DEMO_PASSWORD = 'furrowline';

/** Has a calibrated tractor, paddies and paths. */
export const FARM_ACCOUNT = {
  id: 'de300000-0000-4000-8000-000000000001',
  email: 'demo@example.com',
  password: DEMO_PASSWORD,
};

export const EMPTY_ACCOUNT = {
  id: 'de300000-0000-4000-8000-000000000002',
  email: 'empty@example.com',
  password: DEMO_PASSWORD,
};
