import { phoneCode } from '@beehive-seats/core/schemas/accounts';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { useToast } from '../../../components/ToastProvider';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useVerifyPhoneMutation } from '../authApi';
import { formatPhone } from '../formatPhone';
import { CodeInput } from './CodeInput';
import { Intro } from './Intro';
import { ResendButton } from './ResendButton';

export function PhoneCodeStep({ phoneE164, resendAt, onResend, onChangeNumber }) {
  const close = useCloseScreen();
  const toast = useToast();
  const [verifyPhone] = useVerifyPhoneMutation();
  const form = useSubmitForm({
    schema: phoneCode,
    defaultValues: { code: '' },
    fieldOfCode: { wrong_code: 'code', code_expired: 'code' },
    async onSubmit(values) {
      await verifyPhone(values).unwrap();
      toast('Phone verified');
      close();
    },
  });

  return (
    <FormScreen variant="modal" title="Verify your phone" form={form} submitTitle="Verify">
      <Intro icon="message-lock-outline" title="Check your texts">
        We sent a code to {formatPhone(phoneE164)}.
      </Intro>
      <CodeInput control={form.control} onFilled={form.submit} />
      <View>
        <ResendButton form={form} resendAt={resendAt} onResend={onResend} />
        <Button variant="link" title="Use a different number" onPress={onChangeNumber} />
      </View>
    </FormScreen>
  );
}
