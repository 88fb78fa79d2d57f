import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePagedList } from '../../../api/pagedList';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { ScrollArea } from '../../../components/ScrollArea';
import { RefreshableList } from '../../../components/RefreshableList';
import { useGetAlertsInfiniteQuery, useMarkAlertsReadMutation } from '../alertsApi';
import { AlertRow } from './AlertRow';

/** Marks alerts as read once they are on screen, and returns the ids of those that were new on this visit. */
function useReadOnSight(alerts = []) {
  const [markRead] = useMarkAlertsReadMutation();
  const [newIds, setNewIds] = useState([]);

  const arrived = alerts.filter(({ id, readAt }) => !readAt && !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  useEffect(() => {
    if (newIds.length > 0) markRead();
  }, [newIds, markRead]);

  return newIds;
}

export function Inbox() {
  const navigation = useNavigation();
  const alerts = usePagedList(useGetAlertsInfiniteQuery());
  const newIds = useReadOnSight(alerts.data?.items);

  return (
    <QueryState query={alerts} padded>
      {({ items }) =>
        items.length === 0 ? (
          <ScrollArea>
            <EmptyState
              icon="bell-outline"
              title="No alerts yet"
              message="Sales, transfers and price drops on seats you watch will show up here."
              action={{ title: 'Find a game', onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
            />
          </ScrollArea>
        ) : (
          <RefreshableList
            onRefresh={alerts.refetch}
            data={items}
            renderItem={({ item }) => <AlertRow alert={item} isNew={newIds.includes(item.id)} />}
            onEndReached={alerts.loadMore}
          />
        )
      }
    </QueryState>
  );
}
