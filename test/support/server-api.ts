export interface RequestOptions {
  accessToken?: string;
  /** A string is sent as it is; any other value is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends one request to `route`, such as 'POST /nights'. */
export async function sendRequest(serverUrl: string, route: string, options: RequestOptions = {}) {
  const { accessToken, body, headers } = options;
  const [method, path] = route.split(' ');
  const response = await fetch(`${serverUrl}${path}`, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: text ? JSON.parse(text) : undefined,
  };
}
