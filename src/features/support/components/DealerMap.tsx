import type { Dealer } from '@furrowline/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sortDealers } from '../../../services/support/sortDealers';
import { CardList } from '../../../shared/components/CardList';
import { Chip } from '../../../shared/components/Chip';
import {
  buildPointsSource,
  findNearestOnScreen,
  MapMarker,
  MapScreen,
  useMapController,
} from '../../../shared/map';
import { useCatalogRefresh } from '../hooks/useCatalogRefresh';
import { useDistanceOrigin } from '../hooks/useDistanceOrigin';
import { DealerCard } from './DealerCard';
import { LocateButton } from './LocateButton';

/** The map opens on the origin and this many of the nearest dealers. */
const FITTED_DEALER_COUNT = 2;

export function DealerMap({ dealers }: { dealers: Dealer[] }): ReactElement {
  const { t, i18n } = useTranslation();
  const controller = useMapController();
  const refreshProps = useCatalogRefresh();
  const { origin, locateDevice } = useDistanceOrigin();
  const [selectedId, setSelectedId] = useState<string>();
  // The dealer that was tapped on the map moves to the top of the list.
  const [pinnedId, setPinnedId] = useState<string>();
  const position = origin?.position ?? null;

  const source = useMemo(
    () => buildPointsSource('dealers', dealers),
    [dealers],
  );
  const sortedDealers = useMemo(
    () => sortDealers(dealers, position, i18n.language),
    [dealers, position, i18n.language],
  );
  const listedDealers = useMemo(
    () => [
      ...sortedDealers.filter(({ id }) => id === pinnedId),
      ...sortedDealers.filter(({ id }) => id !== pinnedId),
    ],
    [sortedDealers, pinnedId],
  );
  const fitPositions = useMemo(
    () =>
      position
        ? [position, ...sortedDealers.slice(0, FITTED_DEALER_COUNT)]
        : sortedDealers,
    [position, sortedDealers],
  );
  const selectedDealer =
    sortedDealers.find(({ id }) => id === selectedId) ?? sortedDealers[0];

  return (
    <MapScreen
      controller={controller}
      scene={[source]}
      fitPositions={fitPositions}
      hasOwnScroll
      onPress={(tapPosition, viewport) => {
        const dealer = findNearestOnScreen(viewport, dealers, tapPosition);
        setSelectedId(dealer?.id);
        setPinnedId(dealer?.id);
      }}
      pills={
        <Chip
          icon="sort"
          label={t(`support.order.${origin?.source ?? 'region'}`)}
        />
      }
      overlay={
        <>
          {position && (
            <MapMarker
              position={position}
              color="device"
              label={t('support.dealers.origin')}
            />
          )}
          <MapMarker
            position={selectedDealer}
            icon="store"
            label={selectedDealer.name}
          />
        </>
      }
    >
      {origin !== undefined && (
        <CardList
          // A new order starts at the top.
          key={`${origin?.source} ${pinnedId}`}
          items={listedDealers}
          numColumns={1}
          {...refreshProps}
          ListHeaderComponent={
            origin?.source === 'device' ? null : (
              <LocateButton locateDevice={locateDevice} />
            )
          }
          renderCard={dealer => (
            <DealerCard
              dealer={dealer}
              isSelected={dealer.id === selectedDealer.id}
              onSelect={() => {
                setSelectedId(dealer.id);
                controller.showPositions([dealer, position ?? dealer]);
              }}
            />
          )}
        />
      )}
    </MapScreen>
  );
}
