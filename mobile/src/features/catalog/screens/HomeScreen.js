import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { IndependenceNote } from '../../../components/IndependenceNote';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { AlertsBell } from '../../alerts/components/AlertsBell';
import { UnfinishedCheckout } from '../../checkout/components/UnfinishedCheckout';
import { useGetTeamsQuery } from '../catalogApi';
import { HomeHeading } from '../components/HomeHeading';
import { MyUpcoming } from '../components/MyUpcoming';
import { PromiseCard } from '../components/PromiseCard';
import { TeamGrid } from '../components/TeamGrid';
import { useRefreshOnReturn } from '../useRefreshOnReturn';

export function HomeScreen() {
  const teams = useGetTeamsQuery();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useRefreshOnReturn(teams.refetch);

  return (
    <Screen
      variant="tab"
      title="Beehive Seats"
      leading={<Logo />}
      actions={<AlertsBell />}
      scrollRef={scrollRef}
      onRefresh={teams.refetch}
    >
      <UnfinishedCheckout />
      <MyUpcoming fallback={<PromiseCard />} />
      <HomeHeading icon="stadium-variant">Pick your team</HomeHeading>
      <TeamGrid teams={teams} />
      <IndependenceNote />
    </Screen>
  );
}
