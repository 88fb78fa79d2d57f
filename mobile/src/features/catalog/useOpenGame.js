import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { primeGame } from './catalogApi';

export function useOpenGame(route, game) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return () => {
    dispatch(primeGame(game));
    navigation.navigate(route, { gameId: game.id });
  };
}
