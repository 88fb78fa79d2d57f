/**
 * A caller of the API. `get`, `post`, `put`, `patch` and `delete` give `{status, body, headers}` whatever the
 * status; the same methods under `ok` give the body, and throw on a refusal.
 */
export function apiClient(url, token) {
  async function send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData) && !headers['content-type'];
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const content = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: content, headers: response.headers };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 400) throw new Error(`${method} ${path} answered ${status} ${body.code}: ${body.message}`);
    return body;
  }

  const methodsOf = (call) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((name) => [name, call.bind(null, name.toUpperCase())]),
    );
  return { token, ...methodsOf(send), ok: methodsOf(succeed) };
}
