import { formatMoney } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { View } from 'react-native';
import { Honeycomb } from '../../../components/Honeycomb';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, withAlpha } from '../../../theme';

const HERO_LENGTH = '$9,999.99'.length;

function Subtotal({ label, total }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.subtotal}>
      <Text variant="small" tone="onAccent">
        {label}
      </Text>
      <Text variant="heading" tone="onAccent">
        {formatMoney(total.cents)}
      </Text>
    </View>
  );
}

export function EarningsSummary({ totals }) {
  const styles = useStyles();
  const { count, cents } = totals.paid;
  const paid = formatMoney(cents);

  return (
    <Stack gap="lg" testID="earnings-summary" style={styles.summary}>
      <View style={styles.corner}>
        <Honeycomb opacity={0.7} />
      </View>
      <View accessible>
        <Text variant="caption" weight="semiBold" tone="onAccent">
          Paid to your bank
        </Text>
        <Text
          variant={paid.length > HERO_LENGTH ? 'display' : 'hero'}
          tone="onAccent"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {paid}
        </Text>
        <Row gap="xs" align="flex-start">
          <Icon name="check-decagram" size={18} tone="onAccent" />
          <Text variant="caption" weight="semiBold" tone="onAccent" style={styles.promise}>
            {`100% of your asking price, on ${count > 0 ? countOf(count, 'sale') : 'every sale'}`}
          </Text>
        </Row>
      </View>
      <Row align="stretch" wrap>
        <Subtotal label="On its way" total={totals.on_its_way} />
        <Subtotal label="Held until delivery" total={totals.held} />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  summary: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.accent,
  },
  corner: { position: 'absolute', top: 0, right: 0, left: 0, height: 112 },
  promise: { flex: 1 },
  subtotal: {
    flexGrow: 1,
    minWidth: '46%',
    padding: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: withAlpha(colors.onAccent, 0.08),
  },
}));
