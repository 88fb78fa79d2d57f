import { useEffect, useEffectEvent, useRef } from 'react';

export function HostedPage({ url, title, onMessage, onError }) {
  const frame = useRef(null);
  const fail = useEffectEvent(() => onError());
  const receive = useEffectEvent(({ source, origin, data }) => {
    if (source === frame.current.contentWindow && origin === new URL(url).origin) onMessage(JSON.parse(data));
  });

  useEffect(() => {
    const mounted = new AbortController();
    const { signal } = mounted;
    window.addEventListener('message', (event) => receive(event), { signal });
    // An iframe never says that it failed to load.
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(() => signal.aborted || fail());
    return () => mounted.abort();
  }, [url]);

  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}
