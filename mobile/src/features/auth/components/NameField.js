import { FormField } from '../../../components/FormField';

export function NameField(props) {
  return (
    <FormField
      name="displayName"
      label="Full name"
      hint="Other fans see only your first name and last initial."
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
