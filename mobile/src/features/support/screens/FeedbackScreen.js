import { newFeedback } from '@beehive-seats/core/schemas/accounts';
import { usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { EmptyState } from '../../../components/EmptyState';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useSendFeedbackMutation } from '../supportApi';

const FEEDBACK = {
  title: 'Feedback',
  heading: 'Help us get it right',
  invitation: 'Something confusing, broken or missing? Tell us about it.',
  hint: 'We’ll note which screen you were on. Leave out passwords and card numbers.',
  submit: 'Send feedback',
  thanks: 'Thanks for the feedback',
};

const LISTING_REPORT = {
  title: 'Report this listing',
  heading: 'What looks wrong?',
  invitation: 'Seats that don’t exist, a misleading perk, or anything else that seems off.',
  hint: 'The seller won’t see your report.',
  submit: 'Send report',
  thanks: 'Thanks for the report',
};

export function FeedbackScreen({ navigation, route }) {
  const { screen, listingId } = route.params;
  const words = listingId ? LISTING_REPORT : FEEDBACK;
  const confirm = useConfirm();
  const [sendFeedback, { isSuccess: sent }] = useSendFeedbackMutation();
  const { control, submit, busy, failure } = useSubmitForm({
    schema: newFeedback,
    defaultValues: { screen, listingId, text: '' },
    onSubmit: (feedback) => sendFeedback(feedback).unwrap(),
  });
  const text = useWatch({ control, name: 'text' });

  usePreventRemove(text.trim() !== '' && !sent, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your message?',
      message: 'It hasn’t been sent yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  if (sent) {
    return (
      <Screen title={words.title} variant="modal">
        <EmptyState
          icon="check"
          title={words.thanks}
          message="Your message is with our staff."
          action={{ title: 'Done', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={words.title}
      variant="modal"
      footer={<Button title={words.submit} busy={busy} onPress={submit} />}
    >
      <Stack gap="xl">
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            {words.heading}
          </Text>
          <Text tone="secondary">{words.invitation}</Text>
        </Stack>
        <FormField control={control} name="text" label="Your message" hint={words.hint} multiline />
      </Stack>
      {failure && <Notice tone="danger">{failure}</Notice>}
    </Screen>
  );
}
