import { IconBadge } from '../../../components/IconBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

export function HomeHeading({ icon, children }) {
  return (
    <Row>
      <IconBadge icon={icon} tone="accent" size={32} />
      <Text role="heading" aria-level={2} variant="heading" weight="semiBold">
        {children}
      </Text>
    </Row>
  );
}
