import { reportAnswer } from '@beehive-seats/core/schemas/orders';
import { useState } from 'react';
import { useUploadPhotoMutation } from '../../../api/photosApi';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { PhotoField } from '../../../components/PhotoField';
import { Sheet } from '../../../components/Sheet';
import { useIsOffline } from '../../../store/useIsOffline';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useActOnOrderMutation } from '../ordersApi';

/** Stays mounted while closed, so that closing it by mistake loses nothing. */
export function AnswerSheet({ orderId, visible, onClose }) {
  const offline = useIsOffline();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [act] = useActOnOrderMutation();
  const [photo, setPhoto] = useState(null);

  const { control, submit, busy, failure } = useSubmitForm({
    schema: reportAnswer,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      const uploaded = photo && (await uploadPhoto(photo.file).unwrap());
      await act({ orderId, action: 'answer-report', data: { note, photoId: uploaded?.id } }).unwrap();
    },
  });

  const footer = (
    <>
      {failure && <Notice tone="danger">{failure}</Notice>}
      <Button title="Send answer" busy={busy} disabled={offline} onPress={submit} />
    </>
  );

  return (
    <Sheet visible={visible} title="Answer the report" onClose={onClose} footer={footer}>
      <FormField
        control={control}
        name="note"
        label="What happened"
        placeholder="When you sent the tickets, and to which email"
        hint="The buyer and our team read this. You can answer once."
        multiline
      />
      <PhotoField
        label="Screenshot (optional)"
        hint="The transfer in your ticket account. The buyer never sees it."
        value={photo}
        onChange={setPhoto}
      />
    </Sheet>
  );
}
