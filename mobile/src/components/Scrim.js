import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** Dims what is behind a dialog or sheet. It takes no focus, since each of them has its own way to close. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
