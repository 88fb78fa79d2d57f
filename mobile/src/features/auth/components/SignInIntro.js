import { useNavigationState, useRoute } from '@react-navigation/native';
import { Intro } from './Intro';

const PROMISE = 'Buyers pay the price they see. Sellers keep 100% of what they ask.';

// A fan who is stopped halfway wants to know that their place is kept.
const PLACE_KEPT = {
  Listing: 'Sign in or join, and we’ll take you right back to these seats.',
  SellPrice: 'Your listing is ready. Sign in or join to publish it.',
};

export function SignInIntro({ isNew }) {
  const { key } = useRoute();
  const screenBeneath = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
  return (
    <Intro title={isNew ? 'Join Beehive Seats' : 'Welcome, fan'}>
      {PLACE_KEPT[screenBeneath] ?? PROMISE}
    </Intro>
  );
}
