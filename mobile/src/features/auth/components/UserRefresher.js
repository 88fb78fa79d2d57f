import { useSelector } from 'react-redux';
import { useGetMeQuery } from '../authApi';
import { selectHasSession } from '../sessionSlice';

/** Subscribes to the signed-in user for the whole app, so that invalidating `Me` updates `useMe()`. */
export function UserRefresher() {
  const hasSession = useSelector(selectHasSession);
  useGetMeQuery(undefined, { skip: !hasSession });
  return null;
}
