import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented({ label, options, value, onChange, tabs, style }) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const semantics = tabs
          ? { role: 'tab', 'aria-selected': chosen }
          : { role: 'radio', 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            {...semantics}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, option.disabled && styles.disabled]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="caption" weight="semiBold" tone={chosen ? 'onAccent' : 'default'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, touchTarget }) => ({
  track: { flexDirection: 'row', borderRadius: radius.inset, backgroundColor: colors.inset },
  target: { flex: 1, minHeight: touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.inset - 3 },
  chosen: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
