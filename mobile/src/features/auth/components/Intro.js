import { IconBadge } from '../../../components/IconBadge';
import { Logo } from '../../../components/Logo';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';

/** Says what a form is for. Without an icon it shows our mark. */
export function Intro({ icon, tone = 'accent', title, children }) {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.intro}>
      {icon ? <IconBadge icon={icon} tone={tone} size={64} /> : <Logo size={64} />}
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {children}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  intro: { paddingVertical: spacing.sm },
  words: { width: '100%', maxWidth: 320 },
}));
