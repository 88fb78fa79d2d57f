import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsNarrow } from '../theme';
import { BackButton } from './BackButton';
import { FeedbackButton } from './FeedbackButton';
import { Row } from './Row';
import { PinnedText, Text } from './Text';

export function ScreenHeader({ title, subtitle, variant = 'stack', onBack, leading, actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const large = variant === 'tab';
  const besideLogo = useIsNarrow() ? 'heading' : 'title';
  const largeVariant = leading ? besideLogo : 'display';
  const align = large ? 'left' : 'center';
  return (
    <Row style={[styles.header, !large && styles.ruled, { marginTop: insets.top }]}>
      {large ? leading : <BackButton closes={variant === 'modal'} onPress={onBack} />}
      <View style={styles.titles}>
        <PinnedText>
          {title ? (
            <Text role="heading" variant={large ? largeVariant : 'heading'} align={align} numberOfLines={3}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="small" tone="secondary" align={align} numberOfLines={4}>
              {subtitle}
            </Text>
          ) : null}
        </PinnedText>
      </View>
      {actions}
      <FeedbackButton />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1 },
}));
