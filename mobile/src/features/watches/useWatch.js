import { useToast } from '../../components/ToastProvider';
import { useGate } from '../auth/useGate';
import { useMe } from '../auth/useMe';
import { useAddWatchMutation, useGetWatchesQuery, useRemoveWatchMutation } from './watchesApi';

const isWatchOf = (watch, { listingId, gameId, sectionId }) =>
  listingId
    ? watch.listingId === listingId
    : !watch.listingId && watch.gameId === gameId && watch.sectionId === (sectionId ?? null);

/** `target` is `{ listingId }` or `{ gameId, sectionId? }`. A guest who toggles it is asked to sign in first. */
export function useWatch(target) {
  const me = useMe();
  const gate = useGate();
  const toast = useToast();
  const [add, adding] = useAddWatchMutation();
  const [remove, removing] = useRemoveWatchMutation();
  const { watchId } = useGetWatchesQuery(undefined, {
    skip: !me,
    selectFromResult: ({ currentData }) => ({
      watchId: currentData?.find((watch) => isWatchOf(watch, target))?.id,
    }),
  });

  async function toggle() {
    if (!(await gate('signIn'))) return;
    const { error } = await (watchId ? remove(watchId) : add(target));
    if (error) toast(error.message, { tone: 'danger' });
    else toast(watchId ? 'Stopped watching' : 'Added to Watching');
  }

  return { watching: Boolean(watchId), busy: adding.isLoading || removing.isLoading, toggle };
}
