import { ActivityIndicator } from 'react-native';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, useTheme } from '../../../theme';

export function CardField({ entry: { card, opening, open }, disabled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = card ? `${card.brand} ending ${card.last4}` : 'Credit or debit card';
  const verb = card ? 'Change' : 'Add';

  return (
    <FieldFrame label="Pay with">
      <Touchable
        aria-label={`${name}, ${verb}`}
        disabled={disabled || opening}
        onPress={open}
        style={styles.field}
      >
        <Icon name="credit-card-outline" tone="secondary" />
        <Text tone={card ? 'default' : 'secondary'} style={styles.name}>
          {name}
        </Text>
        {opening ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Text variant="strong" tone={disabled ? 'secondary' : 'accent'}>
            {verb}
          </Text>
        )}
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  name: { flex: 1, fontSize: 16 },
}));
