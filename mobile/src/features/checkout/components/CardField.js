import { ActivityIndicator, StyleSheet } from 'react-native';
import { FieldBox } from '../../../components/FieldBox';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme';

export function CardField({ entry: { card, opening, open }, disabled }) {
  const { colors } = useTheme();
  const name = card ? `${card.brand} ending ${card.last4}` : 'Credit or debit card';
  const verb = card ? 'Change' : 'Add';

  return (
    <FieldFrame label="Pay with">
      <Touchable aria-label={`${name}, ${verb}`} disabled={disabled || opening} onPress={open}>
        <FieldBox>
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
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, fontSize: 16 },
});
