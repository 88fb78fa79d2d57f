import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { HistoryList } from '../../../components/HistoryList';
import { useGetMyListingsInfiniteQuery } from '../sellingApi';
import { EditPriceSheet } from './EditPriceSheet';
import { ListingActions } from './ListingActions';
import { MyListingCard } from './MyListingCard';

export function MyListings() {
  const navigation = useNavigation();
  const [repricing, setRepricing] = useState(null);
  return (
    <>
      <HistoryList
        useQuery={useGetMyListingsInfiniteQuery}
        renderItem={(listing) => (
          <MyListingCard listing={listing}>
            <ListingActions listing={listing} onEditPrice={() => setRepricing(listing)} />
          </MyListingCard>
        )}
        nothingUpcoming={
          <EmptyState
            icon="tag-outline"
            title="Nothing listed"
            message="Can’t make a game? List your seats and keep 100% of your price."
            action={{ title: 'Sell tickets', onPress: () => navigation.navigate('Sell') }}
          />
        }
        nothingPast="No past listings yet."
      />
      {repricing && <EditPriceSheet listing={repricing} onClose={() => setRepricing(null)} />}
    </>
  );
}
