import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { makeStyles } from '../../../theme';
import { useOpenLink } from '../../../utils/useOpenLink';

export function HelpLinks({ supportUrl, termsUrl, privacyUrl }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const links = [
    { icon: 'lifebuoy', title: 'Contact support', url: supportUrl },
    { icon: 'file-document-outline', title: 'Terms of use', url: termsUrl },
    { icon: 'lock-outline', title: 'Privacy policy', url: privacyUrl },
  ].filter(({ url }) => url);
  if (links.length === 0) return null;

  return (
    <Card style={styles.card}>
      {links.map(({ url, ...row }, index) => (
        <ListRow
          key={row.title}
          {...row}
          role="link"
          divider={index < links.length - 1}
          onPress={() => openLink(url)}
        />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.xs },
}));
