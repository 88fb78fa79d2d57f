import { CODE_LENGTH, phoneChange } from '@beehive-seats/core/schemas/accounts';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { formatPhone } from '../formatPhone';
import { Intro } from './Intro';
import { PasswordField } from './PasswordField';

const firstPhone = phoneChange.omit({ password: true });
const replacementPhone = phoneChange.required();

export function PhoneNumberStep({ me, phone, password, onSubmit }) {
  const replacing = Boolean(me.phoneVerifiedAt);
  const form = useSubmitForm({
    schema: replacing ? replacementPhone : firstPhone,
    defaultValues: { phone: formatPhone(phone), password },
    fieldOfCode: { phone_taken: 'phone', wrong_password: 'password' },
    onSubmit,
  });

  return (
    <FormScreen
      variant="modal"
      title={replacing ? 'Change your phone' : 'Verify your phone'}
      form={form}
      submitTitle="Text me a code"
    >
      <Intro icon="cellphone-check" title={replacing ? 'What’s your new number?' : 'What’s your number?'}>
        {replacing
          ? `We’ll keep texting ${formatPhone(me.phoneE164)} until the new one is verified.`
          : `Everyone who buys or sells here has a verified phone. We’ll text you a ${CODE_LENGTH}-digit code.`}
      </Intro>
      <FormField
        control={form.control}
        name="phone"
        label="Mobile number"
        prefix="+1"
        hint="US numbers only."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      {replacing && (
        <PasswordField control={form.control} hint="So we know it’s you." onSubmitEditing={form.submit} />
      )}
      <Notice icon="message-text-outline" title="No marketing, ever">
        We only text you codes, your sales and problems with a transfer. Reply STOP to end texts. Message and
        data rates may apply.
      </Notice>
    </FormScreen>
  );
}
