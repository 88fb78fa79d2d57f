import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { makeStyles } from '../../../theme';
import { SeatMap } from '../../seatMap/components/SeatMap';
import { useVenue } from '../../seatMap/useVenue';
import { primeListing } from '../browseApi';
import { useGameListings } from '../useGameListings';
import { useSteadyRows } from '../useSteadyRows';
import { GameFilters } from './GameFilters';
import { ListEnd } from './ListEnd';
import { ListingRow } from './ListingRow';
import { NoListings } from './NoListings';

const keyOf = ({ id }) => id;
const typeOf = ({ header }) => (header ? 'header' : 'row');

export function GameListings({ game, firstSectionId, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const venue = useVenue(game);
  const [chosenId, setChosenId] = useState(firstSectionId);
  const [quantity, setQuantity] = useState();

  const gameId = game.id;
  const section = venue.sections.find(({ id }) => id === chosenId);
  const sectionId = section?.id;
  const listings = useGameListings({ gameId, sectionId, quantity });
  const { rows, onScroll, onHeaderLayout } = useSteadyRows(listings);
  const refresh = usePullToRefresh(listings.refetch);

  const toggleSection = useCallback(
    ({ id }) => setChosenId((chosen) => (chosen === id ? undefined : id)),
    [],
  );
  const clearSection = useCallback(() => setChosenId(undefined), []);

  function clearFilters() {
    clearSection();
    setQuantity(undefined);
  }

  const openListing = useCallback(
    (row) => {
      dispatch(primeListing(row, game));
      navigation.navigate('Listing', { listingId: row.id, quantity: row.quantity });
    },
    [dispatch, navigation, game],
  );
  const renderItem = useCallback(
    ({ item }) => item.header ?? <ListingRow row={item} now={now} onPress={openListing} />,
    [now, openListing],
  );

  const header = (
    <Stack gap="sm" onLayout={onHeaderLayout} style={styles.header}>
      {game.timeTba && (
        <Notice icon="clock-outline">Start time to be announced. Tickets are good for whenever it is.</Notice>
      )}
      <SeatMap venue={venue} selectedId={sectionId} prices={listings.prices} onSelect={toggleSection} />
      <GameFilters
        gameId={gameId}
        section={section}
        quantity={quantity}
        onClearSection={clearSection}
        onChangeQuantity={setQuantity}
      />
    </Stack>
  );

  return (
    <FlashList
      {...refresh}
      // The list holds its topmost item still. Were that a row, a new first row would push the map away.
      data={[{ id: 'header', header }, ...rows]}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      // A section tap replaces every row that is drawn, so few are drawn ahead.
      drawDistance={250}
      onScroll={onScroll}
      onEndReached={listings.loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        listings.complete && listings.rows.length === 0 ? (
          <NoListings gameId={gameId} section={section} quantity={quantity} onClearFilters={clearFilters} />
        ) : (
          <ListEnd listings={listings} narrowed={Boolean(section)} />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
