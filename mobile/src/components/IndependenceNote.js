import { Text } from './Text';

export function IndependenceNote({ style }) {
  return (
    <Text variant="small" tone="secondary" align="center" style={style}>
      An independent resale marketplace, not affiliated with any team, league or university. Prices may be
      above or below face value.
    </Text>
  );
}
