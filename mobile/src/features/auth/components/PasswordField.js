import { newAccount } from '@beehive-seats/core/schemas/accounts';
import { FormField } from '../../../components/FormField';

export function PasswordField({ isNew, ...props }) {
  return (
    <FormField
      name="password"
      label="Password"
      hint={isNew && `At least ${newAccount.shape.password.minLength} characters.`}
      icon="lock-outline"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
