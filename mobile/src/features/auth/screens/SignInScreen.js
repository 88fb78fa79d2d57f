import { credentials, newAccount } from '@beehive-seats/core/schemas/accounts';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Segmented } from '../../../components/Segmented';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useCreateAccountMutation, useSignInMutation } from '../authApi';
import { EmailField } from '../components/EmailField';
import { LegalLinks } from '../components/LegalLinks';
import { NameField } from '../components/NameField';
import { PasswordField } from '../components/PasswordField';
import { SignInIntro } from '../components/SignInIntro';
import { nextField } from '../nextField';
import { startSession } from '../session';

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Create account' },
];

export function SignInScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const close = useCloseScreen();
  const [isNew, setIsNew] = useState(false);
  const [signIn] = useSignInMutation();
  const [createAccount] = useCreateAccountMutation();

  const form = useSubmitForm({
    schema: isNew ? newAccount : credentials,
    defaultValues: { displayName: '', email: '', password: '' },
    fieldOfCode: { email_taken: 'email' },
    async onSubmit(values) {
      const session = await (isNew ? createAccount : signIn)(values).unwrap();
      await dispatch(startSession(session));
      close();
    },
  });

  function switchMode(mode) {
    setIsNew(mode);
    form.reset(undefined, { keepValues: true });
  }

  const title = isNew ? 'Create account' : 'Sign in';
  return (
    <FormScreen variant="modal" title={title} form={form} submitTitle={title}>
      <SignInIntro isNew={isNew} />
      {route.params?.expired && <Notice>You were signed out on this phone. Sign in to carry on.</Notice>}
      <Segmented
        tabs
        label="Sign in or create an account"
        options={MODES}
        value={isNew}
        onChange={switchMode}
      />
      {isNew && <NameField control={form.control} {...nextField(form, 'email')} />}
      <EmailField control={form.control} {...nextField(form, 'password')} />
      <PasswordField control={form.control} isNew={isNew} onSubmitEditing={form.submit} />
      {isNew ? (
        <LegalLinks />
      ) : (
        <Button
          variant="link"
          title="Forgot your password?"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      )}
    </FormScreen>
  );
}
