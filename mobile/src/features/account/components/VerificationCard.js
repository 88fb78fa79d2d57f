import { formatPlace } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

const STATUSES = {
  pending: {
    pill: { tone: 'warning', icon: 'clock-outline', label: 'In review' },
    note: 'We’ll alert you once we’ve checked your photo.',
  },
  approved: {
    pill: { tone: 'info', icon: 'check-decagram', label: 'Season verified' },
    note: 'Your listings for these seats carry the badge.',
  },
  rejected: { pill: { tone: 'danger', icon: 'close-circle-outline', label: 'Not approved' } },
};

export function VerificationCard({ verification }) {
  const navigation = useNavigation();
  const { teamId, teamName, sectionLabel, row, status, reason } = verification;
  const { pill, note = reason } = STATUSES[status];

  return (
    <Card stripe={pill.tone}>
      <Stack gap="sm">
        <Pill {...pill} />
        <View>
          <Text variant="heading">{teamName}</Text>
          <Text>{formatPlace(verification)}</Text>
        </View>
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
        {status === 'rejected' && (
          <Button
            variant="secondary"
            compact
            title="Send a new photo"
            onPress={() => navigation.navigate('VerifySeats', { teamId, sectionLabel, row })}
          />
        )}
      </Stack>
    </Card>
  );
}
