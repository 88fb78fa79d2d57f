import { LoadingScreen } from '../../../components/LoadingScreen';
import { useGetGameQuery } from '../../catalog/catalogApi';
import { SeatsForm } from '../components/SeatsForm';

export function SellSeatsScreen({ route }) {
  const game = useGetGameQuery(route.params.gameId);
  return game.data ? <SeatsForm game={game.data} /> : <LoadingScreen title="Sell tickets" query={game} />;
}
