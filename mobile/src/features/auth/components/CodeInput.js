import { CODE_LENGTH } from '@beehive-seats/core/schemas/accounts';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { FieldFrame } from '../../../components/FieldFrame';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';

const LABEL = `${CODE_LENGTH}-digit code`;

export function CodeInput({ control, onFilled }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'code' });

  function change(text) {
    const digits = text.replace(/\D/g, '');
    // Typing on after a whole code, as after a wrong one, starts a new code.
    const startsOver = field.value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const code = digits.slice(startsOver ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_LENGTH) onFilled();
  }

  return (
    <FieldFrame label={LABEL} error={fieldState.error?.message}>
      <CodeField
        ref={field.ref}
        aria-label={LABEL}
        value={field.value}
        onChangeText={change}
        cellCount={CODE_LENGTH}
        // A pasted "123 456" would lose its last digit to the default limit.
        maxLength={undefined}
        inputMode="numeric"
        textContentType="oneTimeCode"
        autoFocus
        rootStyle={styles.cells}
        textInputStyle={styles.unseenInput}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, fieldState.invalid && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  cells: { gap: spacing.sm },
  unseenInput: { color: 'transparent' },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderWidth: 2, borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
