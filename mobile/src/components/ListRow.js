import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({ icon, title, subtitle, trailing, tone, divider, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface {...props} style={[styles.row, divider && styles.divider, style]}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone === 'danger' ? tone : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing && <View>{trailing}</View>}
      {props.onPress && <Icon name="chevron-right" size={22} tone="secondary" />}
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingVertical: 10 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  words: { flex: 1 },
}));
