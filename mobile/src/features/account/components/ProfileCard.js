import { View } from 'react-native';
import { Honeycomb } from '../../../components/Honeycomb';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, withAlpha } from '../../../theme';

export function ProfileCard({ user }) {
  const styles = useStyles();
  const figures = { 'Fulfilled sales': user.fulfilledSalesCount, 'Fee credits': user.feeCreditCount };
  return (
    <Stack gap="lg" style={styles.card}>
      <View style={styles.corner}>
        <Honeycomb opacity={0.5} />
      </View>
      <View>
        <Text variant="title" tone="onAccent">
          {user.displayName}
        </Text>
        <Text tone="onAccent" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <Row gap="md" align="stretch">
        {Object.entries(figures).map(([label, count]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="small" weight="medium" tone="onAccent">
              {label}
            </Text>
            <Text variant="heading" tone="onAccent">
              {count}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  corner: { position: 'absolute', top: 0, right: 0, width: 200, height: 84 },
  figure: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.inset,
    backgroundColor: withAlpha(colors.onAccent, 0.08),
  },
}));
