import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useSubmitForm } from '../../utils/useSubmitForm';
import { draftChanged, sellDraftsSlice } from './sellDraftsSlice';

/** A step's form, which keeps what was typed while the seller steps back to change something earlier. */
export function useDraftForm(name, { defaultValues, ...options }) {
  const store = useStore();
  const draft = sellDraftsSlice.selectSlice(store.getState())[name];
  const form = useSubmitForm({ ...options, defaultValues: draft ?? defaultValues });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.dispatch(draftChanged({ name, values: { ...values } })),
      }),
    [name, store, subscribe],
  );
  return form;
}
