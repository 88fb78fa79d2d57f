import { EXIT, Failure } from './failure.js';
import { loadSession, signInFirst } from './session.js';

async function exchange(url, request) {
  try {
    const response = await fetch(url, { ...request, redirect: 'error' });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  } catch (error) {
    const cause = error.cause?.code ?? error.cause?.message ?? error.message;
    throw new Failure(EXIT.unreachable, `No answer from ${url.origin} (${cause}).`);
  }
}

/** Calls a route under /api with `query`, and with `json` or a `file` of `{type, bytes}` as the body. */
export async function send({ server, token }, method, path, { query = {}, json, file } = {}) {
  const url = new URL(`/api${path}`, server);
  url.search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...((json || file) && { 'content-type': file?.type ?? 'application/json' }),
  };
  const { status, body } = await exchange(url, {
    method,
    headers,
    body: file?.bytes ?? JSON.stringify(json),
  });

  if (status < 400) return status === 204 ? {} : body;
  if (body.code === 'sign_in_required') throw signInFirst();
  const message = body.message ?? `${url.origin} answered with status ${status}.`;
  throw new Failure(status < 500 ? EXIT.refused : EXIT.unreachable, message);
}

export const api = async (...request) => send(await loadSession(), ...request);

/** A route with what a person typed kept to one segment of it. */
export const route = (parts, ...values) => String.raw(parts, ...values.map(encodeURIComponent));

/** Follows a list's pages for up to `limit` items. `more` says whether any are left. */
export async function list(path, { limit, ...query }) {
  const items = [];
  let cursor;
  do {
    const page = await api('GET', path, { query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < limit);
  return { items: items.slice(0, limit), more: Boolean(cursor) || items.length > limit };
}
