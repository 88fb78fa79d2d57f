import { countOf } from '@beehive-seats/core/wording';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/BackButton';
import { FeedbackButton } from '../../../components/FeedbackButton';
import { HexagonIcon } from '../../../components/HexagonIcon';
import { Honeycomb } from '../../../components/Honeycomb';
import { Row } from '../../../components/Row';
import { SPORT_ICONS } from '../../../components/sportIcons';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../theme';

export function TeamBanner({ team, gameCount }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View style={[styles.banner, { backgroundColor: team.color, paddingTop: insets.top + 10 }]}>
      {focused && <StatusBar barStyle="light-content" />}
      <Honeycomb />
      <Row justify="space-between">
        <BackButton tone="onTeam" />
        <FeedbackButton tone="onTeam" />
      </Row>
      <Row>
        <HexagonIcon
          icon={SPORT_ICONS[team.sport]}
          tone="onTeam"
          color={colors.onTeam}
          opacity={0.18}
          size={54}
        />
        <View style={styles.words}>
          <Text role="heading" variant="display" tone="onTeam" maxFontSizeMultiplier={1.2}>
            {team.name}
          </Text>
          <Text variant="caption" weight="medium" tone="onTeam" maxFontSizeMultiplier={1.4}>
            {gameCount > 0 ? `${countOf(gameCount, 'home game')} · prices include the fee` : team.venueName}
          </Text>
        </View>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  words: { flex: 1 },
}));
