import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollArea } from '../../../components/ScrollArea';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useGetTeamGamesQuery, useGetTeamsQuery } from '../catalogApi';
import { Schedule } from '../components/Schedule';
import { TeamBanner } from '../components/TeamBanner';
import { useRefreshOnReturn } from '../useRefreshOnReturn';

export function TeamScreen({ navigation, route }) {
  const { teamId } = route.params;
  const team = useGetTeamsQuery().data?.items.find(({ id }) => id === teamId);
  const games = useGetTeamGamesQuery(teamId);
  useRefreshOnReturn(games.refetch);

  return (
    <Screen
      title="Home games"
      header={team && <TeamBanner team={team} gameCount={games.data?.items.length} />}
      scroll={false}
    >
      <QueryState query={games} skeleton={<SkeletonRows count={6} />} padded>
        {({ items }) =>
          items.length > 0 ? (
            <Schedule games={items} onRefresh={games.refetch} />
          ) : (
            <ScrollArea>
              <EmptyState
                icon="calendar-clock"
                title="Not announced yet"
                message="The next home games will be here as soon as their dates are out."
                action={{
                  title: 'See other teams',
                  onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
                }}
              />
            </ScrollArea>
          )
        }
      </QueryState>
    </Screen>
  );
}
