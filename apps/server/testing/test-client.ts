import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

import type { Problem } from '@lucarne/contracts';

export interface TestResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed for a JSON response, and text otherwise. */
  body: Body;
}

type SendRequest<Input> = <Body = Problem>(
  path: string,
  input?: Input,
) => Promise<TestResponse<Body>>;

export interface TestClient {
  get: SendRequest<ParsedUrlQueryInput>;
  post: SendRequest<unknown>;
  put: SendRequest<unknown>;
  patch: SendRequest<unknown>;
  delete: SendRequest<never>;
  withHeaders(headers: Record<string, string>): TestClient;
}

/** A body is sent as JSON, except `FormData`. `getHeaders` is called for each request. */
export function createTestClient(
  baseUrl: string,
  getHeaders: () => Record<string, string> = () => ({}),
): TestClient {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse<Body>> {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: { ...(isJsonRequest && { 'content-type': 'application/json' }), ...getHeaders() },
      body: isJsonRequest ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const isJsonResponse = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (await (isJsonResponse ? response.json() : response.text())) as Body,
    };
  }

  return {
    get: (path, query) => sendRequest('GET', query ? `${path}?${stringify(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
    withHeaders: (headers) => createTestClient(baseUrl, () => ({ ...getHeaders(), ...headers })),
  };
}

/** For set-up steps: returns the body of a 2xx response and throws for any other. */
export async function requireSuccess<Body>(request: Promise<TestResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}
