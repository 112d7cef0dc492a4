import type { Dealer, LatLon } from '@furrowline/contracts';
import { computeDistanceM } from '../../domain/geodesy/geodesic';

export interface ListedDealer extends Dealer {
  distanceM: number | null;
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
        distanceM: computeDistanceM(origin, dealer),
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
