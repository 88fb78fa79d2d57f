import { passwordCheck } from '@beehive-seats/core/schemas/accounts';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useOpenBankPageMutation, useRefreshBankMutation } from '../authApi';
import { BankStatus } from '../components/BankStatus';
import { PasswordField } from '../components/PasswordField';
import { membersOnly } from '../membersOnly';

const firstBank = passwordCheck.omit({ password: true });
const replacementBank = passwordCheck.required();

function Bank({ me }) {
  const { HostedPage } = useServices();
  const close = useCloseScreen();
  const toast = useToast();
  const [openPage, page] = useOpenBankPageMutation();
  const [refreshBank, refresh] = useRefreshBankMutation();
  const replacing = Boolean(me.bankLabel);

  const form = useSubmitForm({
    schema: replacing ? replacementBank : firstBank,
    defaultValues: { password: '' },
    fieldOfCode: { wrong_password: 'password' },
    onSubmit: (values) => openPage(values).unwrap(),
  });

  async function checkBank() {
    const { data: user } = await refreshBank();
    if (user) toast(user.payoutStatus === 'active' ? 'Payouts are on' : 'Your bank isn’t confirmed yet');
    if (user?.payoutStatus === 'active') close();
    else page.reset();
  }

  function leaveFailedPage() {
    page.reset();
    form.setError('root', { message: 'The bank page didn’t load. Try again.' });
  }

  if (page.data) {
    return (
      <Screen variant="modal" title="Payout bank" scroll={false}>
        <HostedPage
          url={page.data.url}
          title="Bank details"
          onMessage={({ type }) => type === 'bank' && checkBank()}
          onError={leaveFailedPage}
        />
      </Screen>
    );
  }

  const checkAgain = { title: 'Check again', busy: refresh.isLoading, onPress: checkBank };
  return (
    <FormScreen
      variant="modal"
      title="Payout bank"
      form={form}
      submitTitle={replacing ? 'Change bank' : 'Add bank'}
    >
      <BankStatus user={me} checkAgain={checkAgain} />
      {refresh.isError && (
        <Notice tone="danger" title="We couldn’t check on your bank" action={checkAgain}>
          {refresh.error.message}
        </Notice>
      )}
      {replacing && (
        <PasswordField
          control={form.control}
          hint="Needed only to change where your money goes."
          onSubmitEditing={form.submit}
        />
      )}
    </FormScreen>
  );
}

export const BankScreen = membersOnly(Bank);
