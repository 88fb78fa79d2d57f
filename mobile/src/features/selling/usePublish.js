import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useGate } from '../auth/useGate';
import { draftsCleared } from './sellDraftsSlice';
import { usePublishListingMutation } from './sellingApi';

/** Passes the gates, publishes, and puts the result in place of the steps, so Back can't publish twice. */
export function usePublish() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const gate = useGate();
  const [publishListing] = usePublishListingMutation();

  return async (listing) => {
    if (!(await gate('signIn', 'phone', 'bank'))) return;
    const { id } = await publishListing(listing).unwrap();
    const beneath = navigation
      .getState()
      .routes.filter(({ name }) => !['SellSeats', 'SellPrice'].includes(name));
    navigation.reset({
      index: beneath.length,
      routes: [...beneath, { name: 'Published', params: { listingId: id } }],
    });
    dispatch(draftsCleared());
  };
}
