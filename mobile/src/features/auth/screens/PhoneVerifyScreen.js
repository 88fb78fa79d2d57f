import { useState } from 'react';
import { useSendPhoneCodeMutation } from '../authApi';
import { PhoneCodeStep } from '../components/PhoneCodeStep';
import { PhoneNumberStep } from '../components/PhoneNumberStep';
import { membersOnly } from '../membersOnly';

function PhoneVerify({ me }) {
  const [sendPhoneCode] = useSendPhoneCodeMutation();
  const [request, setRequest] = useState({ phone: '', password: '' });
  const [sent, setSent] = useState(null);

  async function sendCode(values) {
    setSent(await sendPhoneCode(values).unwrap());
    setRequest(values);
  }

  return sent ? (
    <PhoneCodeStep {...sent} onResend={() => sendCode(request)} onChangeNumber={() => setSent(null)} />
  ) : (
    <PhoneNumberStep {...request} me={me} onSubmit={sendCode} />
  );
}

export const PhoneVerifyScreen = membersOnly(PhoneVerify);
