import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { nextStep } from '../wording/nextStep';
import { statusPill } from '../wording/statusPill';
import { Countdown } from './Countdown';
import { OrderActions } from './OrderActions';
import { TicketsCard } from './TicketsCard';
import { TransferGuide } from './TransferGuide';
import { WayForward } from './WayForward';

export function NextStepCard({ facts }) {
  const pill = statusPill(facts);
  const { title, message, deadline, footnote } = nextStep(facts);

  return (
    <Card stripe={pill.tone}>
      <Stack>
        <Row justify="space-between" wrap>
          <Pill {...pill} />
          {deadline && <Countdown deadline={deadline} tone={pill.tone} />}
        </Row>
        <Stack gap="xs" aria-live="polite">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text tone="secondary">{message}</Text>
        </Stack>
        <TicketsCard tickets={facts} inset />
        {!facts.isBuyer && facts.capturedAt && facts.buyerTicketEmail && <TransferGuide order={facts} />}
        <OrderActions facts={facts} />
        <WayForward facts={facts} />
        {footnote && (
          <Text variant="caption" tone="secondary" align="center">
            {footnote}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
