import { passwordResetRequest } from '@beehive-seats/core/schemas/accounts';
import { FormScreen } from '../../../components/FormScreen';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { EmailField } from './EmailField';
import { Intro } from './Intro';

export function ResetEmailStep({ email, onSubmit }) {
  const form = useSubmitForm({ schema: passwordResetRequest, defaultValues: { email }, onSubmit });
  return (
    <FormScreen variant="modal" title="Reset password" form={form} submitTitle="Text me a code">
      <Intro icon="lock-reset" title="Let’s get you back in">
        Enter your account’s email, and we’ll text a code to the phone you verified.
      </Intro>
      <EmailField control={form.control} onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
