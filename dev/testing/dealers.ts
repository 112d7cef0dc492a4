import type { Dealer } from '@furrowline/contracts';

/** Returns valid dealers, scattered over the latitudes and longitudes of Japan. */
export function buildDealers(dealerCount: number): Dealer[] {
  return Array.from({ length: dealerCount }, (_, index) => ({
    id: `dealer-${index}`,
    name: `農機センター ${index}`,
    lat: 32 + ((index * 7919) % 12_000) / 1000,
    lon: 130 + ((index * 6007) % 14_000) / 1000,
    phone: '025-000-0100',
    email: `dealer${index}@example.com`,
    region: `地域 ${index % 47}`,
  }));
}
