import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const LiveContext = createContext(null);

/** While mounted, queries that provide this game's tag are fetched again whenever it or its listings change. */
export function useLiveGame(gameId) {
  const live = useContext(LiveContext);
  useEffect(() => (gameId ? live.follow(gameId) : undefined), [live, gameId]);
}

export function useLiveNotifications(handler) {
  const live = useContext(LiveContext);
  const onNotification = useEffectEvent(handler);
  useEffect(() => live.on('notification', (notification) => onNotification(notification)), [live]);
}
