import { newVerification } from '@beehive-seats/core/schemas/accounts';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { useUploadPhotoMutation } from '../../../api/photosApi';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { PhotoField } from '../../../components/PhotoField';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/ToastProvider';
import { useCloseScreen } from '../../../utils/useCloseScreen';
import { useConfirmDiscard } from '../../../utils/useConfirmDiscard';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { membersOnly } from '../../auth/membersOnly';
import { nextField } from '../../auth/nextField';
import { useRequestVerificationMutation } from '../accountApi';
import { TeamChoice } from '../components/TeamChoice';

const schema = newVerification
  .omit({ photoId: true })
  .extend({ photo: z.custom(Boolean, 'Add a screenshot of your season account.') });

const AS_ON_TICKET = { autoCapitalize: 'characters', autoCorrect: false, style: { flex: 1 } };

function VerifySeats({ route }) {
  const close = useCloseScreen();
  const toast = useToast();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [requestVerification] = useRequestVerificationMutation();

  const form = useSubmitForm({
    schema,
    defaultValues: { teamId: '', sectionLabel: '', row: '', ...route.params, photo: null },
    async onSubmit({ photo, ...seats }) {
      const { id: photoId } = await uploadPhoto(photo.file).unwrap();
      await requestVerification({ ...seats, photoId }).unwrap();
      toast('Sent for review');
      close();
    },
  });
  const { control } = form;
  const photo = useController({ control, name: 'photo' });
  useConfirmDiscard(form.formState.isDirty && !form.busy);

  return (
    <FormScreen title="Verify season seats" form={form} submitTitle="Send for review">
      <TeamChoice control={control} />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="sectionLabel"
          label="Section"
          {...AS_ON_TICKET}
          {...nextField(form, 'row')}
        />
        <FormField control={control} name="row" label="Row" {...AS_ON_TICKET} />
      </Row>
      <PhotoField
        label="Your season account"
        hint="A screenshot from the team’s ticket app with your name, section and row. Only our staff see it."
        value={photo.field.value}
        onChange={photo.field.onChange}
        error={photo.fieldState.error?.message}
      />
    </FormScreen>
  );
}

export const VerifySeatsScreen = membersOnly(VerifySeats);
