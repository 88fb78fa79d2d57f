import { LoadingScreen } from '../../../components/LoadingScreen';
import { SkeletonCards } from '../../../components/SkeletonCards';
import { useGetGameQuery } from '../../catalog/catalogApi';
import { PriceForm } from '../components/PriceForm';
import { seatNumbers } from '../sellForms';

export function SellPriceScreen({ route: { params } }) {
  const game = useGetGameQuery(params.gameId);
  if (game.data) return <PriceForm game={game.data} tickets={{ ...params, seats: seatNumbers(params) }} />;
  return (
    <LoadingScreen
      title="Sell tickets"
      query={game}
      skeleton={<SkeletonCards heights={[28, 130, 74, 74, 140]} />}
    />
  );
}
