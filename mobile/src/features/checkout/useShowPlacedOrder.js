import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useToast } from '../../components/ToastProvider';
import { attemptEnded } from './checkoutSlice';

/** Ends an attempt by opening its order above My activity, so that Back never returns to the checkout. */
export function useShowPlacedOrder() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();

  return (key, orderId) => {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Activity', params: { tab: 'orders' } }));
    navigation.dispatch(StackActions.push('Order', { orderId }));
    dispatch(attemptEnded(key));
    toast('Your order is placed');
  };
}
