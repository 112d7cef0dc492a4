import type { Dealer, LatLon } from '@furrowline/contracts';
import { toRadians } from '../../domain/geodesy/angles';

const MEAN_EARTH_RADIUS_M = 6_371_009;

export interface ListedDealer extends Dealer {
  distanceM: number | null;
}

/** The haversine distance, within 0.6% of the geodesic one, which is too slow for thousands of dealers. */
function estimateDistanceM(start: LatLon, end: LatLon): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.sin(toRadians(end.lon - start.lon) / 2) ** 2 *
      Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat));
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Sorts by distance from `origin`, or without one by region and then by name. */
export function sortDealers(
  dealers: readonly Dealer[],
  origin: LatLon | null,
  language: string,
): ListedDealer[] {
  if (origin) {
    return dealers
      .map(dealer => ({
        ...dealer,
        distanceM: estimateDistanceM(origin, dealer),
      }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }
  const collator = new Intl.Collator(language);
  return dealers
    .map(dealer => ({ ...dealer, distanceM: null }))
    .sort(
      (first, second) =>
        collator.compare(first.region, second.region) ||
        collator.compare(first.name, second.name),
    );
}
