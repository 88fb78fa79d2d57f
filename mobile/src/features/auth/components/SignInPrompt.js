import { EmptyState } from '../../../components/EmptyState';
import { useGate } from '../useGate';

/** What a guest sees in place of something private. */
export function SignInPrompt(props) {
  const gate = useGate();
  return <EmptyState {...props} action={{ title: 'Sign in', onPress: () => gate('signIn') }} />;
}
