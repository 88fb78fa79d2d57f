import { View } from 'react-native';
import { makeStyles, useIsNarrow } from '../theme';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

const ROOMY_AMOUNT = '$9,999.99'.length;

export function ActionBar({ caption, amount, ...buttonProps }) {
  const styles = useStyles();
  const narrow = useIsNarrow();
  return (
    <Row justify="space-between" style={styles.bar}>
      <View accessible style={styles.total}>
        <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
        <Text
          variant={narrow && amount.length > ROOMY_AMOUNT ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {amount}
        </Text>
      </View>
      <Button round compact={narrow} {...buttonProps} style={styles.button} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, shadows }) => ({
  bar: {
    minHeight: 72,
    paddingLeft: spacing.xl,
    paddingRight: 10,
    paddingVertical: spacing.sm,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  total: { maxWidth: '58%' },
  button: { flexShrink: 1, minHeight: 50 },
}));
