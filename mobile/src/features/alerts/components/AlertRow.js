import { formatAgo } from '@beehive-seats/core/time';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';
import { makeStyles, withAlpha } from '../../../theme';
import { openAlert } from '../openAlert';

const BADGES = {
  sale: { icon: 'tag-check', tone: 'good' },
  transfer_due: { icon: 'send-clock', tone: 'warning' },
  order_completed: { icon: 'check-circle', tone: 'good' },
  payout_paid: { icon: 'bank-check', tone: 'good' },
  order_confirmed: { icon: 'ticket-confirmation', tone: 'good' },
  transfer_sent: { icon: 'send', tone: 'info' },
  report_answered: { icon: 'message-reply-text', tone: 'info' },
  report_withdrawn: { icon: 'flag-off', tone: 'info' },
  price_drop: { icon: 'trending-down', tone: 'accent' },
  reminder: { icon: 'clock-alert-outline', tone: 'warning' },
  report: { icon: 'flag', tone: 'danger' },
  report_rejected: { icon: 'scale-balance', tone: 'info' },
  order_failed: { icon: 'close-circle', tone: 'danger' },
  payout_failed: { icon: 'bank-remove', tone: 'danger' },
  game_changed: { icon: 'calendar-clock', tone: 'warning' },
  listing_removed: { icon: 'tag-off', tone: 'danger' },
  verification: { icon: 'check-decagram', tone: 'info' },
  standing: { icon: 'account-alert', tone: 'warning' },
};

export function AlertRow({ alert, isNew }) {
  const styles = useStyles();
  const age = formatAgo(alert.createdAt, useNow());
  return (
    <Card onPress={() => openAlert(alert)} style={[styles.card, isNew && styles.new]}>
      <Row gap="md" align="flex-start">
        <IconBadge icon="bell" {...BADGES[alert.type]} />
        <Stack gap="xs" grow>
          <Text variant="strong">{alert.title}</Text>
          <Text variant="caption" tone="secondary">
            {alert.body}
          </Text>
          <Text variant="small" weight="medium" tone={isNew ? 'accent' : 'secondary'}>
            {isNew ? `New · ${age}` : age}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { marginBottom: 10 },
  new: { borderColor: withAlpha(colors.accent, 0.6) },
}));
