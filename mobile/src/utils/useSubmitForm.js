import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by `schema` and sent by `onSubmit`. A refusal that names a field, itself or through
 * `fieldOfCode`, shows beside that field. Any other error's message is `failure`.
 */
export function useSubmitForm({ schema, defaultValues, onSubmit, fieldOfCode = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function show({ code, message, fields = {} }) {
    const byField = code in fieldOfCode ? { [fieldOfCode[code]]: message } : fields;
    const names = Object.keys(byField).filter((name) => name in form.getValues());
    for (const name of names) form.setError(name, { message: byField[name] }, { shouldFocus: true });
    if (names.length === 0) form.setError('root', { message });
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      // The API's errors are plain objects. Anything else is a fault of ours, and not for a fan to read.
      if (error instanceof Error) throw error;
      show(error);
    }
  });

  const { isSubmitting: busy, errors } = form.formState;
  return { ...form, submit: () => (busy ? undefined : submit()), busy, failure: errors.root?.message };
}
