import { Linking } from 'react-native';
import { useToast } from '../components/ToastProvider';

/** A phone may have no app for a link, most often no mail app. The address is then shown instead. */
export function useOpenLink() {
  const toast = useToast();
  return (url) =>
    Linking.openURL(url).catch(() =>
      toast(`No app on this phone can open ${url.replace(/^mailto:/, '')}`, { tone: 'danger' }),
    );
}
