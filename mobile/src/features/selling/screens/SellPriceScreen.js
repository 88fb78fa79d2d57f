import { LoadingScreen } from '../../../components/LoadingScreen';
import { useGetGameQuery } from '../../catalog/catalogApi';
import { PriceForm } from '../components/PriceForm';
import { seatNumbers } from '../sellForms';

export function SellPriceScreen({ route: { params } }) {
  const game = useGetGameQuery(params.gameId);
  if (!game.data) return <LoadingScreen title="Sell tickets" query={game} />;
  return <PriceForm game={game.data} tickets={{ ...params, seats: seatNumbers(params) }} />;
}
