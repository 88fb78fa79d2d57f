import { makeStyles, withAlpha } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const ICONS = { good: 'shield-check', warning: 'alert-outline', danger: 'alert-circle-outline' };

export function Notice({
  tone = 'info',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  action,
  style,
  children,
}) {
  const styles = useStyles();
  const urgent = tone === 'danger';
  return (
    <Card style={[styles.notice, urgent && styles.urgent, style]}>
      <Icon name={icon} size={22} tone={tone} />
      <Stack gap="sm" grow>
        <Stack
          accessible
          role={urgent ? 'alert' : undefined}
          aria-live={urgent ? 'assertive' : undefined}
          style={styles.words}
        >
          {title ? <Text variant="strong">{title}</Text> : null}
          {children ? (
            <Text tone={title ? 'secondary' : 'default'} style={styles.message}>
              {children}
            </Text>
          ) : null}
        </Stack>
        {action && <Button variant="secondary" compact round {...action} style={styles.action} />}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  notice: { flexDirection: 'row', gap: spacing.md },
  urgent: { borderColor: withAlpha(colors.danger, 0.3), backgroundColor: withAlpha(colors.danger, 0.08) },
  words: { gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start' },
}));
