import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { makeStyles } from '../../../theme';

function CopyRow({ label, value }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const toast = useToast();

  async function copy() {
    await clipboard.copy(value);
    toast(`${label} copied`);
  }

  return (
    <Row justify="flex-end" wrap style={styles.copyRow}>
      <View accessible style={styles.value}>
        <Text variant="small" tone="secondary">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
      <Button
        variant="link"
        icon="content-copy"
        title="Copy"
        aria-label={`Copy ${label.toLowerCase()}`}
        onPress={copy}
      />
    </Row>
  );
}

export function TransferGuide({ order: { transfer, perks, buyerName, buyerTicketEmail } }) {
  const styles = useStyles();
  const steps = perks.length > 0 ? [...transfer.steps, 'Send the perks shown above, too.'] : transfer.steps;

  return (
    <Stack gap="sm" style={styles.guide}>
      <SectionLabel>{`Transfer with ${transfer.ticketSystem}`}</SectionLabel>
      {steps.map((step, index) => (
        <Row key={index} accessible align="flex-start" gap="md">
          <View style={styles.number}>
            <Text variant="small" weight="bold" align="center" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{step}</Text>
        </Row>
      ))}
      <Card inset padded={false} style={styles.guide}>
        <CopyRow label="Buyer’s name" value={buyerName} />
        <Divider />
        <CopyRow label="Buyer’s email" value={buyerTicketEmail} />
      </Card>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  guide: { marginTop: spacing.xs },
  number: { minWidth: 22, padding: 3, borderRadius: radius.round, backgroundColor: colors.skeleton },
  words: { flex: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  copyRow: { rowGap: 0, paddingVertical: 6, paddingLeft: 14, paddingRight: 6 },
}));
