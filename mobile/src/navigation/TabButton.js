import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { makeStyles } from '../theme';

const SPRING = { duration: 300, dampingRatio: 0.55 };

export function TabButton({ label, icon, active, onPress }) {
  const styles = useStyles();
  const tone = active ? 'accent' : 'secondary';
  const raised = useDerivedValue(() => withSpring(active ? 1 : 0, SPRING));
  const iconMotion = useAnimatedStyle(() => ({
    transform: [{ translateY: 3 - 4 * raised.get() }, { scale: 1 + 0.1 * raised.get() }],
  }));
  const markerMotion = useAnimatedStyle(() => ({
    opacity: raised.get(),
    transform: [{ scaleX: raised.get() }],
  }));

  return (
    <Pressable role="tab" aria-label={label} aria-selected={active} onPress={onPress} style={styles.tab}>
      <Animated.View style={iconMotion}>
        <Icon name={icon} size={24} tone={tone} />
      </Animated.View>
      <Animated.View style={[styles.marker, markerMotion]} />
      <Text variant="small" weight="medium" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: spacing.sm },
  marker: { width: 18, height: 3, borderRadius: radius.round, backgroundColor: colors.accent },
}));
