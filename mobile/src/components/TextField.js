import { useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  secureTextEntry,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <FieldBox style={[focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} tone="secondary" />}
        {prefix && <Text tone="secondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          secureTextEntry={secureTextEntry && !revealed}
          {...inputProps}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          >
            <Icon name={revealed ? 'eye-off-outline' : 'eye-outline'} tone="secondary" />
          </Touchable>
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, spacing, fonts, touchTarget }) => ({
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, paddingVertical: spacing.md, verticalAlign: 'top' },
  reveal: {
    width: touchTarget,
    height: touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
