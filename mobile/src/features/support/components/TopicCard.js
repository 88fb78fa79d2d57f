import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export function TopicCard({ heading, topics }) {
  return (
    <Stack gap="sm">
      <SectionLabel>{heading}</SectionLabel>
      <Card>
        <Stack gap="lg">
          {topics.map(({ icon, tone, title, text }) => (
            <Row key={title} accessible gap="md" align="flex-start">
              <IconBadge icon={icon} tone={tone} />
              <Stack gap="xs" grow>
                <Text variant="strong">{title}</Text>
                <Text variant="caption" tone="secondary">
                  {text}
                </Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
