import { View } from 'react-native';
import { makeStyles, useRoomForWords } from '../theme';
import { Chevron } from './Chevron';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({ icon, title, subtitle, trailing, tone, divider, style, ...props }) {
  const styles = useStyles();
  const roomForWords = useRoomForWords();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface {...props} style={[styles.row, divider && styles.divider, style]}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Row justify="flex-end" wrap style={styles.content}>
        <View style={roomForWords}>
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
      </Row>
      {props.onPress && <Chevron />}
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingVertical: 10 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flex: 1 },
}));
