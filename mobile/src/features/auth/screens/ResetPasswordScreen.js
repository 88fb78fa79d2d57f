import { useState } from 'react';
import { useRequestPasswordResetMutation } from '../authApi';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { ResetEmailStep } from '../components/ResetEmailStep';

export function ResetPasswordScreen({ route }) {
  const [requestReset] = useRequestPasswordResetMutation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [codeSent, setCodeSent] = useState(false);

  async function sendCode(request) {
    await requestReset(request).unwrap();
    setEmail(request.email);
    setCodeSent(true);
  }

  return codeSent ? (
    <NewPasswordStep email={email} onResend={() => sendCode({ email })} onBack={() => setCodeSent(false)} />
  ) : (
    <ResetEmailStep email={email} onSubmit={sendCode} />
  );
}
