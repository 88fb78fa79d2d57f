import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Touchable } from './Touchable';

export function Card({ stripe, inset, padded = true, style, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      {...props}
      style={[
        inset ? styles.inset : styles.card,
        padded && styles.padded,
        stripe && { borderTopWidth: 4, borderTopColor: tones[stripe] },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, shadows }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  inset: { borderRadius: radius.inset, backgroundColor: colors.inset },
  padded: { padding: 14 },
}));
