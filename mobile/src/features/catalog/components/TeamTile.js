import { formatGameStart } from '@beehive-seats/core/games';
import { countOf } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Honeycomb } from '../../../components/Honeycomb';
import { Icon } from '../../../components/Icon';
import { SPORT_ICONS } from '../../../components/sportIcons';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';
import { makeStyles } from '../../../theme';

function describeSupply({ nextGame, listingCount }) {
  if (!nextGame) return 'Dates to come';
  return listingCount > 0 ? countOf(listingCount, 'listing') : 'Be the first to list';
}

export function TeamTile({ team, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { nextGame } = team;
  return (
    <Card padded={false} onPress={() => navigation.navigate('Team', { teamId: team.id })} style={style}>
      <View style={[styles.banner, { backgroundColor: team.color }]}>
        <Honeycomb />
        <Icon name={SPORT_ICONS[team.sport]} size={26} tone="onTeam" />
        <Text variant="heading" tone="onTeam" style={styles.name}>
          {team.name}
        </Text>
      </View>
      <View style={styles.facts}>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {nextGame ? formatGameStart(nextGame, now) : 'Next season'}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {nextGame ? `vs ${nextGame.opponent}` : team.venueName}
        </Text>
        <Text variant="caption" weight="semiBold" numberOfLines={1}>
          {describeSupply(team)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  banner: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  name: { fontSize: 16 },
  facts: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
