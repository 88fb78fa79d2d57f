import { formatAgo } from '@beehive-seats/core/time';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useNow } from '../../../store/useNow';
import { useRevokeSessionMutation } from '../accountApi';

export function DeviceRow({ session }) {
  const now = useNow();
  const offline = useIsOffline();
  const confirm = useConfirm();
  const toast = useToast();
  const [revokeSession, { isLoading }] = useRevokeSessionMutation();

  async function revoke() {
    const sure = await confirm({
      title: `Sign out ${session.device}?`,
      message: 'It will need your password to get back in.',
      confirmLabel: 'Sign it out',
      destructive: true,
    });
    if (!sure) return;
    const { error } = await revokeSession(session.id);
    if (error) toast(error.message, { tone: 'danger' });
  }

  return (
    <ListRow
      icon="cellphone"
      title={session.device}
      subtitle={session.current ? 'Active now' : `Active ${formatAgo(session.lastUsedAt, now)}`}
      trailing={
        session.current ? (
          <Pill tone="good" label="This device" />
        ) : (
          <Button
            variant="secondary"
            compact
            round
            title="Sign out"
            aria-label={`Sign out ${session.device}`}
            busy={isLoading}
            disabled={offline}
            onPress={revoke}
          />
        )
      }
    />
  );
}
