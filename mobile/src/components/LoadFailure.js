import { useNavigation } from '@react-navigation/native';
import { useIsOffline } from '../store/useIsOffline';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

function useWording({ error, refetch }) {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const retry = { title: 'Try again', onPress: () => refetch() };

  if (error.code === 'not_found') {
    return {
      icon: 'magnify-close',
      title: 'There’s nothing here',
      message: error.message,
      action: { title: 'Go to Home', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) },
    };
  }
  if (offline) {
    return {
      icon: 'cloud-off-outline',
      title: 'This needs a connection',
      message: 'It will load as soon as you’re back online.',
      action: retry,
    };
  }
  return {
    icon: 'cloud-alert-outline',
    title: 'We couldn’t load this',
    message: error.message,
    action: retry,
  };
}

/** Why a query has nothing to show, and the way on. `inline` is for one part of a screen that has others. */
export function LoadFailure({ query, inline }) {
  const { message, ...wording } = useWording(query);
  if (!inline) return <EmptyState {...wording} message={message} />;
  return (
    <Notice tone="warning" {...wording}>
      {message}
    </Notice>
  );
}
