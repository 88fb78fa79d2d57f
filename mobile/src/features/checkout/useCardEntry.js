import { useState } from 'react';
import { useOpenCardPageMutation } from './checkoutApi';

/** The buyer's card. `pageUrl` is set while they are on the provider's page, which alone sees its number. */
export function useCardEntry() {
  const [openPage, page] = useOpenCardPageMutation();
  const [card, setCard] = useState(null);
  const [failure, setFailure] = useState(null);

  return {
    card,
    failure,
    pageUrl: page.data?.url,
    opening: page.isLoading,
    close: () => page.reset(),
    async open() {
      setFailure(null);
      const { error } = await openPage();
      setFailure(error?.message);
    },
    accept(entered) {
      setCard(entered);
      page.reset();
    },
    fail() {
      setFailure('The card page didn’t load. Try again.');
      page.reset();
    },
  };
}
