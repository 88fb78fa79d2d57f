import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { makeStyles } from '../../../theme';
import { SeatMap } from '../../seatMap/components/SeatMap';
import { useVenue } from '../../seatMap/useVenue';
import { primeListing } from '../browseApi';
import { useGameListings } from '../useGameListings';
import { useRowAnchoring } from '../useRowAnchoring';
import { GameFilters } from './GameFilters';
import { ListEnd } from './ListEnd';
import { ListingRow } from './ListingRow';
import { NoListings } from './NoListings';

export function GameListings({ game, firstSectionId, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const venue = useVenue(game);
  const [chosenId, setChosenId] = useState(firstSectionId);
  const [quantity, setQuantity] = useState();
  const { onHeaderLayout, ...anchoring } = useRowAnchoring();

  const gameId = game.id;
  const section = venue.sections.find(({ id }) => id === chosenId);
  const sectionId = section?.id;
  // After a tap the rows are drawn first, and the chips a frame later.
  const chipSection = useDeferredValue(section);
  const listings = useGameListings({ gameId, sectionId, quantity });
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
  // Under another filter it is another list, which must not scroll after a row of the last one.
  const keyOf = useCallback((row) => `${sectionId} ${quantity} ${row.id}`, [sectionId, quantity]);
  const renderRow = useCallback(
    ({ item }) => <ListingRow row={item} now={now} onPress={openListing} />,
    [now, openListing],
  );

  return (
    <FlashList
      {...refresh}
      {...anchoring}
      data={listings.rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onEndReached={listings.loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap="sm" onLayout={onHeaderLayout} style={styles.header}>
          {game.timeTba && (
            <Notice icon="clock-outline">
              Start time to be announced. Tickets are good for whenever it is.
            </Notice>
          )}
          <SeatMap venue={venue} selectedId={sectionId} prices={listings.prices} onSelect={toggleSection} />
          <GameFilters
            gameId={gameId}
            section={chipSection}
            quantity={quantity}
            onClearSection={clearSection}
            onChangeQuantity={setQuantity}
          />
        </Stack>
      }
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
