import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../theme';

/** Decoration only: the control or text beside an icon says what it means. */
export function Icon({ name, size = 20, tone = 'default' }) {
  const { tones } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tones[tone]} />;
}
