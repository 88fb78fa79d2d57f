import { useNavigation } from '@react-navigation/native';

/** Closes a screen when its request succeeds, unless the user has left it while waiting. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return (count = 1) => {
    if (navigation.isFocused()) navigation.pop(count);
  };
}
