import { IndependenceNote } from '../../../components/IndependenceNote';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { Stack } from '../../../components/Stack';
import { useGetConfigQuery } from '../../catalog/catalogApi';
import { Fees } from '../components/Fees';
import { HelpLinks } from '../components/HelpLinks';
import { TopicCard } from '../components/TopicCard';
import { DEADLINES, PROTECTION } from '../topics';

export function HowItWorksScreen() {
  const config = useGetConfigQuery();
  return (
    <Screen title="How it works">
      <Stack gap="xl">
        <QueryState query={config} inline skeleton={<SkeletonCards heights={[220, 160]} />}>
          {({ serviceFeeCents }) => <Fees serviceFeeCents={serviceFeeCents} />}
        </QueryState>
        <TopicCard heading="Payment protection" topics={PROTECTION} />
        <TopicCard heading="Deadlines" topics={DEADLINES} />
        <HelpLinks {...config.data} />
        <IndependenceNote />
      </Stack>
    </Screen>
  );
}
