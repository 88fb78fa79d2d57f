import { useIsOffline } from '../store/useIsOffline';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { Stack } from './Stack';

/** A screen that is one `useSubmitForm` form. Its button, and why it failed, stay in view above the keyboard. */
export function FormScreen({ form, submitTitle, children, ...screenProps }) {
  const offline = useIsOffline();
  const footer = (
    <>
      {form.failure ? <Notice tone="danger">{form.failure}</Notice> : null}
      <Button title={submitTitle} busy={form.busy} disabled={offline} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screenProps} needsConnection footer={footer}>
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
