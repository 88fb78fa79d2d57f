import { usePreventRemove } from '@react-navigation/native';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../services/ServicesContext';

export function CardPage({ url, onCard, onError, onClose }) {
  const { HostedPage } = useServices();
  // The phone's own Back leaves this page, not the whole checkout.
  usePreventRemove(true, onClose);

  return (
    <Screen variant="modal" title="Pay with" onBack={onClose} scroll={false}>
      <HostedPage
        url={url}
        title="Card details"
        onMessage={(message) => message.type === 'card' && onCard(message)}
        onError={onError}
      />
    </Screen>
  );
}
