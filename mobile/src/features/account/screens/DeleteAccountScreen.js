import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { Intro } from '../../auth/components/Intro';
import { membersOnly } from '../../auth/membersOnly';
import { endSession } from '../../auth/session';
import { useDeleteAccountMutation } from '../accountApi';
import { Menu } from '../components/Menu';

function DeleteAccount({ navigation, me }) {
  const dispatch = useDispatch();
  const offline = useIsOffline();
  const close = useCloseScreen();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  async function askToDelete() {
    const sure = await confirm({
      title: 'Delete your account?',
      message: `The account for ${me.email} will be gone for good.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!sure || (await deleteAccount()).error) return;
    close();
    dispatch(endSession());
    toast('Your account was deleted');
  }

  const seeOrders = {
    title: 'See my orders',
    onPress: () => navigation.popTo('Tabs', { screen: 'Activity', params: { tab: 'orders' } }),
  };
  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          title="Your account wasn’t deleted"
          action={error.code === 'account_in_use' && seeOrders}
        >
          {error.message}
        </Notice>
      )}
      <Button
        variant="danger"
        title="Delete my account"
        busy={isLoading}
        disabled={offline}
        onPress={askToDelete}
      />
    </>
  );

  return (
    <Screen title="Delete account" needsConnection footer={footer}>
      <Intro icon="trash-can-outline" tone="danger" title="This can’t be undone">
        Open orders, refunds and payouts have to finish first, so nobody loses money.
      </Intro>
      <Menu title="What happens">
        <ListRow
          icon="account-remove-outline"
          title="Your details are erased"
          subtitle="Name, email, phone and photos"
        />
        <ListRow
          icon="tag-off-outline"
          title="Your listings come down"
          subtitle="Watches and fee credits go too"
        />
        <ListRow
          icon="receipt-text-outline"
          title="Past orders stay on record"
          subtitle="Without your name, for the other fan and our books"
        />
        {me.suspended && (
          <ListRow
            icon="lock-outline"
            title="Your suspension stays for a year"
            subtitle="We keep a scrambled form of your number to recognize it"
          />
        )}
      </Menu>
    </Screen>
  );
}

export const DeleteAccountScreen = membersOnly(DeleteAccount);
