import { profileChanges } from '@beehive-seats/core/schemas/accounts';
import { FormScreen } from '../../../components/FormScreen';
import { useToast } from '../../../components/ToastProvider';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useConfirmDiscard } from '../../../utils/useConfirmDiscard';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useUpdateMeMutation } from '../../auth/authApi';
import { NameField } from '../../auth/components/NameField';
import { membersOnly } from '../../auth/membersOnly';

function EditName({ me }) {
  const close = useCloseScreen();
  const toast = useToast();
  const [updateMe] = useUpdateMeMutation();
  const form = useSubmitForm({
    schema: profileChanges,
    defaultValues: { displayName: me.displayName },
    async onSubmit(values) {
      await updateMe(values).unwrap();
      toast('Name saved');
      close();
    },
  });
  useConfirmDiscard(form.formState.isDirty && !form.busy);

  return (
    <FormScreen title="Edit name" form={form} submitTitle="Save name">
      <NameField control={form.control} onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

export const EditNameScreen = membersOnly(EditName);
