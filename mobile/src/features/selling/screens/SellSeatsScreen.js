import { LoadingScreen } from '../../../components/LoadingScreen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useGetGameQuery } from '../../catalog/catalogApi';
import { SeatsForm } from '../components/SeatsForm';

export function SellSeatsScreen({ route }) {
  const game = useGetGameQuery(route.params.gameId);
  if (game.data) return <SeatsForm game={game.data} />;
  return (
    <LoadingScreen
      title="Sell tickets"
      query={game}
      skeleton={<SkeletonCards heights={[28, 300, 74, 74]} />}
    />
  );
}
