import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectUser } from './sessionSlice';

const GATES = {
  signIn: { route: 'SignIn', isPassed: (user) => user !== null },
  phone: { route: 'PhoneVerify', isPassed: (user) => Boolean(user?.phoneVerifiedAt) },
  bank: { route: 'Bank', isPassed: (user) => user?.payoutStatus === 'active' },
};

const isOpen = (stack, route) => stack.getState().routes.some(({ name }) => name === route);

function showUntilClosed(stack, route) {
  stack.navigate(route);
  return new Promise((resolve) => {
    const stopListening = stack.addListener('state', () => {
      if (isOpen(stack, route)) return;
      stopListening();
      resolve();
    });
  });
}

/**
 * `await gate('signIn', 'phone', 'bank')` opens whichever of those the user still lacks, in order, over the
 * calling screen. It resolves to true once all are passed, and to false if the user closes one.
 */
export function useGate() {
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    async (...names) => {
      const stack = navigation.getParent() ?? navigation;
      const user = () => selectUser(store.getState());

      for (const { route, isPassed } of names.map((name) => GATES[name])) {
        if (isPassed(user())) continue;
        // A double tap must not run the gated action twice.
        if (isOpen(stack, route)) return false;
        await showUntilClosed(stack, route);
        if (!isPassed(user()) || !navigation.isFocused()) return false;
      }
      return true;
    },
    [navigation, store],
  );
}
