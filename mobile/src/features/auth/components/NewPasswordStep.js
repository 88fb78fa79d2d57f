import { CODE_RESEND_WAIT, passwordReset } from '@beehive-seats/core/schemas/accounts';
import { after, SECOND } from '@beehive-seats/core/time';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/ToastProvider';
import { useNow } from '../../../store/useNow';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useOpenLink } from '../../../utils/useOpenLink';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useGetConfigQuery } from '../../catalog/catalogApi';
import { useResetPasswordMutation } from '../authApi';
import { startSession } from '../session';
import { CodeInput } from './CodeInput';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';
import { ResendButton } from './ResendButton';

// This screen, and the one below it that asked for the forgotten password.
const SCREENS_TO_CLOSE = 2;

export function NewPasswordStep({ email, onResend, onBack }) {
  const dispatch = useDispatch();
  const close = useCloseScreen();
  const toast = useToast();
  const openLink = useOpenLink();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const supportUrl = useGetConfigQuery().data?.supportUrl;
  const [resetPassword] = useResetPasswordMutation();

  const form = useSubmitForm({
    schema: passwordReset,
    defaultValues: { email, code: '', password: '' },
    fieldOfCode: { wrong_code: 'code', code_expired: 'code' },
    async onSubmit(values) {
      await dispatch(startSession(await resetPassword(values).unwrap()));
      toast('Password changed');
      close(SCREENS_TO_CLOSE);
    },
  });

  return (
    <FormScreen title="Reset password" onBack={onBack} form={form} submitTitle="Save and sign in">
      <Intro icon="message-lock-outline" title="Check your texts">
        If {email} has an account with a verified phone, we just texted it a code.
      </Intro>
      <CodeInput control={form.control} onFilled={() => form.setFocus('password')} />
      <PasswordField control={form.control} isNew label="New password" onSubmitEditing={form.submit} />
      <ResendButton
        form={form}
        resendAt={after(sentAt, CODE_RESEND_WAIT)}
        onResend={() => onResend().then(() => setSentAt(now))}
      />
      {supportUrl ? (
        <Notice title="No text?" action={{ title: 'Contact support', onPress: () => openLink(supportUrl) }}>
          If you never verified a phone, or no longer have it, get in touch.
        </Notice>
      ) : null}
    </FormScreen>
  );
}
