import { Text } from '../../../components/Text';
import { SeatMap } from '../../seatMap/components/SeatMap';
import { useVenue } from '../../seatMap/useVenue';

export function ListingMap({ listing: { game, sectionId, sectionLabel }, action }) {
  const venue = useVenue(game);
  return (
    <>
      <SeatMap venue={venue} selectedId={sectionId} action={action} />
      {!sectionId && (
        <Text variant="caption" tone="secondary">
          {`Section ${sectionLabel} isn’t on our chart. Check the official ${venue.name} map to see where it is.`}
        </Text>
      )}
    </>
  );
}
