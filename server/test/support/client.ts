const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export function fileForm(name, content, type = 'application/octet-stream') {
  const form = new FormData();
  form.set('file', new File([content], name, { type }));
  return form;
}

/**
 * Calls paths below /api with `token`. `client.get(path)` gives the body and throws on a refusal;
 * `client.tries.get(path)` gives `{ status, body, headers }` whatever happens. A body is parsed
 * JSON, or a Buffer for any other type.
 */
export function apiClient(app, token?) {
  const attempt =
    method =>
    async (path, body?, headers = {}) => {
      const response = await app.inject({
        method,
        url: path.startsWith('/api/') ? path : `/api${path}`,
        body,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    };
  const succeed = method => async (path, body?, headers?) => {
    const response = await attempt(method)(path, body, headers);
    if (response.status >= 400) {
      throw new Error(
        `${method.toUpperCase()} ${path} answered ${response.status} ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };
  const each = make => Object.fromEntries(METHODS.map(method => [method, make(method)]));
  return { token, ...each(succeed), tries: each(attempt) };
}
