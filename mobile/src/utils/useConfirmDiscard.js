import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../components/ConfirmProvider';

/** Asks before the screen closes over something the user entered and has not sent. */
export function useConfirmDiscard(hasDraft) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasDraft, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
