import { FormField } from '../../../components/FormField';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
