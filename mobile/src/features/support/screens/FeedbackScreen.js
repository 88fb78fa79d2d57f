import { newFeedback } from '@beehive-seats/core/schemas/accounts';
import { useWatch } from 'react-hook-form';
import { EmptyState } from '../../../components/EmptyState';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useConfirmDiscard } from '../../../utils/useConfirmDiscard';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { feedbackWording } from '../feedbackWording';
import { useSendFeedbackMutation } from '../supportApi';

export function FeedbackScreen({ navigation, route }) {
  const { screen, listingId } = route.params;
  const words = feedbackWording(route.params);
  const [sendFeedback, { isSuccess: sent }] = useSendFeedbackMutation();
  const form = useSubmitForm({
    schema: newFeedback,
    defaultValues: { screen, listingId, text: '' },
    onSubmit: (feedback) => sendFeedback(feedback).unwrap(),
  });
  const text = useWatch({ control: form.control, name: 'text' });
  useConfirmDiscard(text.trim() !== '' && !sent);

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
    <FormScreen title={words.title} variant="modal" form={form} submitTitle={words.submit}>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {words.heading}
        </Text>
        <Text tone="secondary">{words.invitation}</Text>
      </Stack>
      <FormField control={form.control} name="text" label="Your message" hint={words.hint} multiline />
    </FormScreen>
  );
}
