import { countOf } from '@beehive-seats/core/wording';
import { ActivityIndicator, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';

/** What follows the last row: more on the way, a failure to fetch them, or the count of them all. */
export function ListEnd({ listings: { rows, complete, error, retry }, narrowed }) {
  const { colors, spacing } = useTheme();
  if (complete) {
    return (
      <Text variant="caption" tone="secondary" align="center">
        {`${countOf(rows.length, 'listing')} · every price includes the fee`}
      </Text>
    );
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title={rows.length > 0 ? 'There may be more seats' : 'We couldn’t load the seats'}
        action={{ title: 'Try again', onPress: retry }}
      >
        {error.message}
      </Notice>
    );
  }
  // Skeleton rows take as long to draw as the real ones, which a section tap should not wait for.
  if (narrowed || rows.length > 0) {
    return (
      <ActivityIndicator
        aria-label="Loading seats"
        color={colors.textSecondary}
        style={{ padding: spacing.lg }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading seats">
      <SkeletonRows count={3} tile={false} />
    </View>
  );
}
