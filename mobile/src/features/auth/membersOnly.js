import { Screen } from '../../components/Screen';
import { SignInPrompt } from './components/SignInPrompt';
import { useMe } from './useMe';

/** Gives a screen the user as `me`. A link or an ended session can leave a guest on it, who is asked to sign in. */
export const membersOnly = (MemberScreen) =>
  function MembersOnly(props) {
    const me = useMe();
    if (me) return <MemberScreen {...props} me={me} />;
    return (
      <Screen title="Account">
        <SignInPrompt
          icon="account-lock-outline"
          title="You’re signed out"
          message="Sign in to manage your account."
        />
      </Screen>
    );
  };
