import { useDispatch } from 'react-redux';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow } from '../../../components/ListRow';
import { signOut } from '../../auth/session';

export function SignOutRow() {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function askToSignOut() {
    const sure = await confirm({
      title: 'Sign out?',
      message: 'This phone stops getting your alerts. Your orders and listings carry on.',
      confirmLabel: 'Sign out',
    });
    if (sure) dispatch(signOut());
  }

  return <ListRow icon="logout" title="Sign out" onPress={askToSignOut} />;
}
