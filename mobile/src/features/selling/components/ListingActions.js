import { GAME_DAY_TRANSFER_WINDOW } from '@beehive-seats/core/deadlines';
import { MINUTE } from '@beehive-seats/core/time';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useChangeListingMutation, useConfirmTodayMutation, useDeleteListingMutation } from '../sellingApi';
import { ToolButton } from './ToolButton';

const CONFIRM_TODAY = {
  title: 'Confirm you have these seats?',
  message:
    'You get the Confirmed today badge and show first. Today’s sales are confirmed for you, so you must ' +
    `transfer within ${GAME_DAY_TRANSFER_WINDOW / MINUTE} minutes of each one.`,
  confirmLabel: 'I have them',
  cancelLabel: 'Not now',
};
const DELETE = {
  title: 'Delete this listing?',
  message: 'Buyers won’t see it any more. You can list the seats again later.',
  confirmLabel: 'Delete listing',
  cancelLabel: 'Keep it',
  destructive: true,
};
const TOOLS = [
  { action: 'edit-price', label: 'Edit price', icon: 'pencil-outline' },
  { action: 'pause', label: 'Pause', icon: 'pause' },
  { action: 'resume', label: 'Resume', icon: 'play' },
  { action: 'more-games', label: 'More games', icon: 'calendar-plus' },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline' },
];

export function ListingActions({ listing: { id, status, actions }, onEditPrice }) {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const ask = useConfirm();
  const toast = useToast();
  const [changeListing] = useChangeListingMutation();
  const [confirmToday] = useConfirmTodayMutation();
  const [deleteListing] = useDeleteListingMutation();

  const report = (request, success) =>
    request.unwrap().then(
      () => toast(success),
      (error) => toast(error.message, { tone: 'danger' }),
    );
  const handlers = {
    'edit-price': onEditPrice,
    pause: () => report(changeListing({ id, status: 'paused' }), 'Buyers can’t see it until you resume'),
    resume: () => report(changeListing({ id, status: 'active' }), 'Back on sale'),
    'more-games': () => navigation.navigate('ListMore', { listingId: id }),
    delete: async () => (await ask(DELETE)) && report(deleteListing(id), 'Listing deleted'),
    'confirm-today': async () =>
      (await ask(CONFIRM_TODAY)) && report(confirmToday(id), 'Your seats now show first'),
  };

  if (actions.length === 0) {
    return (
      <>
        {status === 'sold' && (
          <Button
            variant="secondary"
            title="See my orders"
            icon="ticket-outline"
            compact
            onPress={() => navigation.setParams({ tab: 'orders' })}
          />
        )}
        <Button
          variant="secondary"
          title="List for more games"
          icon="calendar-plus"
          compact
          disabled={offline}
          onPress={handlers['more-games']}
        />
      </>
    );
  }

  return (
    <>
      {actions.includes('confirm-today') && (
        <Button
          title="Confirm today"
          icon="check-circle"
          compact
          disabled={offline}
          onPress={handlers['confirm-today']}
        />
      )}
      <Row gap="xs" align="stretch">
        {TOOLS.filter(({ action }) => action === 'more-games' || actions.includes(action)).map(
          ({ action, ...tool }) => (
            <ToolButton key={action} {...tool} disabled={offline} onPress={handlers[action]} />
          ),
        )}
      </Row>
    </>
  );
}
