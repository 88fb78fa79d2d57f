/** Calls `send(key)` at once, then at most once a gap for that key. The last call is never lost. */
export function throttleByKey(send, gapMs) {
  const calledDuringGap = new Map();

  function sendAndWait(key) {
    send(key);
    calledDuringGap.set(key, false);
    setTimeout(
      () => (calledDuringGap.get(key) ? sendAndWait(key) : calledDuringGap.delete(key)),
      gapMs,
    ).unref();
  }

  return (key) => {
    if (calledDuringGap.has(key)) calledDuringGap.set(key, true);
    else sendAndWait(key);
  };
}
