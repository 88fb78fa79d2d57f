import { Text } from './Text';

export function SectionLabel(props) {
  return <Text role="heading" aria-level={2} variant="label" tone="secondary" {...props} />;
}
