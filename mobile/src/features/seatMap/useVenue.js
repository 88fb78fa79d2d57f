import { VENUES } from '@beehive-seats/core/venues';
import { useGetVenueQuery } from './seatMapApi';

// A chart is large and each version of it never changes. It is fetched again only to stay among the
// recent answers that are kept for offline use.
const REFETCH_AFTER_SECONDS = 600;

/** The bundled chart, or the one that staff have replaced it with as soon as that has loaded. */
export function useVenue({ venueId, chartVersion }) {
  const bundled = VENUES.find(({ id }) => id === venueId);
  const { currentData: replacement } = useGetVenueQuery(
    { venueId, chartVersion },
    { skip: chartVersion <= bundled.chartVersion, refetchOnMountOrArgChange: REFETCH_AFTER_SECONDS },
  );
  return replacement ?? bundled;
}
