import { IndependenceNote } from '../../../components/IndependenceNote';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../auth/useMe';
import { GuestCard } from '../components/GuestCard';
import { MemberSections } from '../components/MemberSections';
import { Menu } from '../components/Menu';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen({ navigation }) {
  const me = useMe();
  return (
    // The key scrolls back to the top on signing in or out.
    <Screen key={me?.id} variant="tab" title="Account">
      {me ? <MemberSections user={me} /> : <GuestCard />}
      <Menu title="Help">
        <ListRow
          icon="help-circle-outline"
          title="How it works"
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <ListRow
          icon="message-outline"
          title="Tell us what you think"
          onPress={() => navigation.navigate('Feedback', { screen: 'account' })}
        />
      </Menu>
      {me && (
        <Menu title="Leaving">
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Menu>
      )}
      <IndependenceNote />
    </Screen>
  );
}
