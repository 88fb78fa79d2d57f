import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../theme';

export function PriceCard({ control, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'price' });
  return (
    <Card style={[styles.card, fieldState.error && styles.invalid]}>
      <Text variant="label" tone="secondary" align="center">
        Price per ticket
      </Text>
      <TextInput
        ref={field.ref}
        aria-label="Price per ticket"
        aria-invalid={fieldState.invalid}
        autoFocus={!field.value}
        inputMode="decimal"
        placeholder="$0"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        maxFontSizeMultiplier={1.2}
        value={field.value && `$${field.value}`}
        onChangeText={(text) => field.onChange(text.replaceAll('$', ''))}
        onBlur={field.onBlur}
        style={styles.input}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger" align="center">
          {fieldState.error.message}
        </Text>
      )}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, type }) => ({
  card: { gap: spacing.sm },
  invalid: { borderColor: colors.danger },
  input: {
    ...type.hero,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
