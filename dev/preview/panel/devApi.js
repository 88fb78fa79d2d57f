import { useCallback, useEffect, useState } from 'react';

const POLL_MS = 1500;

export async function request(path, body) {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(path, body && post);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

/** `/dev/guide` and `/dev/state` as one object, kept up to date. It is null while the server doesn't answer. */
export function useDevServer() {
  const [server, setServer] = useState(null);

  const refresh = useCallback(
    () =>
      Promise.all([request('/dev/guide'), request('/dev/state')]).then(
        ([guide, state]) => setServer({ ...guide, ...state }),
        () => setServer(null),
      ),
    [],
  );

  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  return [server, refresh];
}
