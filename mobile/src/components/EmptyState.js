import { makeStyles } from '../theme';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

export function EmptyState({ icon, title, message, action, style, children }) {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" style={[styles.state, style]}>
      <IconBadge icon={icon} tone="accent" size={88} />
      <Stack gap="sm" style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button round {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  words: { maxWidth: 300, width: '100%' },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xxxl },
}));
