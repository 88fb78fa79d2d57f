import { formatCountdown, millis, SECOND } from '@beehive-seats/core/time';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/ToastProvider';
import { useNow } from '../../../store/useNow';

export function ResendButton({ form, resendAt, onResend }) {
  const now = useNow(SECOND);
  const toast = useToast();
  const [sending, setSending] = useState(false);
  const tooSoon = millis(now) < millis(resendAt);

  async function resend() {
    setSending(true);
    form.clearErrors();
    try {
      await onResend();
      form.resetField('code');
      form.setFocus('code');
      toast('A new code is on its way');
    } catch ({ message }) {
      form.setError('root', { message });
    }
    setSending(false);
  }

  return (
    <Button
      variant="link"
      title={tooSoon ? `Resend code in ${formatCountdown(resendAt, now)}` : 'Resend code'}
      disabled={tooSoon}
      busy={sending}
      onPress={resend}
    />
  );
}
