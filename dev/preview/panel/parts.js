import { useActionState, useState } from 'react';

export function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function List({ items, empty, children: renderItem }) {
  if (items.length === 0) return <p>{empty}</p>;
  return (
    <ul>
      {items.map((item, index) => (
        <li key={index}>{renderItem(item)}</li>
      ))}
    </ul>
  );
}

/** A button for an async action. It waits for the action, and shows why it failed. */
export function ActionButton({ action, ...props }) {
  const [failure, run, pending] = useActionState(
    () =>
      action().then(
        () => null,
        ({ message }) => message,
      ),
    null,
  );
  return (
    <form action={run}>
      <button disabled={pending} {...props} />
      {failure && <p role="alert">{failure}</p>}
    </form>
  );
}

export function CopyButton({ text }) {
  const [copied, setCopied] = useState(false);
  const copy = () => navigator.clipboard.writeText(text).then(() => setCopied(true));
  return (
    <button aria-label={`Copy ${text}`} onClick={copy} onBlur={() => setCopied(false)}>
      {copied ? 'Copied' : 'Copy'}
    </button>
  );
}
