import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { UserRefresher } from '../features/auth/components/UserRefresher';
import { createDataLayer } from './createDataLayer';
import { LiveContext } from './useLive';

/** Holds its children back until the saved state and session are restored, so no screen flashes as a guest's. */
export function DataProvider({ apiUrl, tokenStore, children }) {
  const [{ store, live, start }] = useState(() => createDataLayer({ apiUrl, tokenStore }));
  const [ready, setReady] = useState(false);

  useEffect(() => start(() => setReady(true)), [start]);

  if (!ready) return null;
  return (
    <Provider store={store}>
      <UserRefresher />
      <LiveContext value={live}>{children}</LiveContext>
    </Provider>
  );
}
