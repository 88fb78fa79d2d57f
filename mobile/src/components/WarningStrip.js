import { View } from 'react-native';
import { makeStyles, withAlpha } from '../theme';
import { Icon } from './Icon';
import { PinnedText, Text } from './Text';
import { Touchable } from './Touchable';

const WORDS = { variant: 'caption', tone: 'warning', align: 'center' };

export function WarningStrip({ icon, title, note, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      accessible
      aria-live="polite"
      {...props}
      style={[styles.strip, props.onPress && styles.target, style]}
    >
      <Icon name={icon} size={16} tone="warning" />
      <PinnedText>
        <Text {...WORDS} weight="bold">
          {title}
        </Text>
        <Text {...WORDS}>{note}</Text>
      </PinnedText>
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, touchTarget }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: withAlpha(colors.warning, 0.12),
  },
  target: { minHeight: touchTarget },
}));
