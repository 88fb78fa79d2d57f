import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../utils/useOpenLink';
import { useGetConfigQuery } from '../../catalog/catalogApi';

export function LegalLinks() {
  const { data: config } = useGetConfigQuery();
  const openLink = useOpenLink();
  const links = [
    { title: 'Terms of use', url: config?.termsUrl },
    { title: 'Privacy policy', url: config?.privacyUrl },
  ].filter(({ url }) => url);
  if (links.length === 0) return null;

  return (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary" align="center">
        By creating an account you agree to our
      </Text>
      <Row justify="center" wrap>
        {links.map(({ title, url }) => (
          <Button key={title} role="link" variant="link" title={title} onPress={() => openLink(url)} />
        ))}
      </Row>
    </Stack>
  );
}
