import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Honeycomb } from '../../../components/Honeycomb';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme';

/** What the marketplace stands for, shown to whoever has nothing coming up yet. */
export function PromiseCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('HowItWorks')} style={styles.card}>
      <Honeycomb opacity={0.55} />
      <View style={styles.words}>
        <Text variant="heading" tone="onAccent">
          The price you see is what you pay
        </Text>
        <Text variant="caption" tone="onAccent">
          Sellers keep 100%, and your money is held until the tickets arrive.
        </Text>
      </View>
      <Icon name="chevron-right" size={24} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, gap: 2 },
}));
