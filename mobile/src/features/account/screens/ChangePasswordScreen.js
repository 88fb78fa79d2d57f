import { passwordChange } from '@beehive-seats/core/schemas/accounts';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/ToastProvider';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { PasswordField } from '../../auth/components/PasswordField';
import { membersOnly } from '../../auth/membersOnly';
import { nextField } from '../../auth/nextField';
import { useChangePasswordMutation } from '../accountApi';

function ChangePassword({ navigation, me }) {
  const close = useCloseScreen();
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useSubmitForm({
    schema: passwordChange,
    defaultValues: { currentPassword: '', password: '' },
    fieldOfCode: { wrong_password: 'currentPassword' },
    async onSubmit(values) {
      await changePassword(values).unwrap();
      toast('Password changed');
      close();
    },
  });

  return (
    <FormScreen title="Change password" form={form} submitTitle="Save password">
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...nextField(form, 'password')}
      />
      <PasswordField control={form.control} isNew label="New password" onSubmitEditing={form.submit} />
      <Notice icon="devices">You’ll stay signed in here. Your other devices will be signed out.</Notice>
      {me.phoneVerifiedAt && (
        <Button
          variant="link"
          title="Forgot your password?"
          onPress={() => navigation.navigate('ResetPassword', { email: me.email })}
        />
      )}
    </FormScreen>
  );
}

export const ChangePasswordScreen = membersOnly(ChangePassword);
