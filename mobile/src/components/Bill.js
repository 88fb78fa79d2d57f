import { makeStyles } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Row } from './Row';
import { Text } from './Text';

export function Bill({ rows, total, note }) {
  const styles = useStyles();
  return (
    <Card style={styles.bill}>
      {rows.map(({ label, value, tone }) => (
        <Row key={label} accessible gap="md">
          <Text tone="secondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="strong" tone={tone}>
            {value}
          </Text>
        </Row>
      ))}
      <Divider dashed style={styles.rule} />
      <Row accessible justify="space-between" wrap>
        <Text variant="strong">{total.label}</Text>
        <Text variant="title" tone="accent">
          {total.value}
        </Text>
      </Row>
      {note ? (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  bill: { gap: 6 },
  label: { flex: 1 },
  rule: { marginVertical: spacing.xs },
}));
