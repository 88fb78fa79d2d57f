import { SECOND, formatCountdown, millis } from '@beehive-seats/core/time';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';

export function Countdown({ deadline, tone }) {
  const now = useNow(SECOND);
  return (
    <Row role="timer" accessible gap="xs">
      <Icon name="timer-outline" size={16} tone={tone} />
      <Text variant="caption" weight="semiBold" tone={tone} style={styles.digits}>
        {millis(now) < millis(deadline) ? `${formatCountdown(deadline, now)} left` : 'Time’s up'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
