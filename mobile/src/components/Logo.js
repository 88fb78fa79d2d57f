import { useTheme } from '../theme';
import { HexagonIcon } from './HexagonIcon';

export function Logo({ size = 36 }) {
  const { colors } = useTheme();
  return <HexagonIcon icon="seat" tone="onAccent" color={colors.accent} size={size} />;
}
