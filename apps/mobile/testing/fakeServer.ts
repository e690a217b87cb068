import { ERROR_STATUSES, type ErrorCode, type Problem } from '@lucarne/contracts';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** A method and an exact path, without the query: `GET /players/42`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  route: Route;
  query: URLSearchParams;
  headers: Record<string, unknown>;
  /** Parsed when it is JSON or URL-encoded. */
  body: unknown;
}

/** A response with a status other than 200. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
  ) {}
}

/** The body of a 200 response, a `Reply`, or a function that returns or resolves to either. */
export type Handler = object | ((request: RecordedRequest) => unknown);
export type Handlers = Partial<Record<Route, Handler>>;

export function createProblemReply(code: ErrorCode, overrides: Partial<Problem> = {}): Reply {
  const status = ERROR_STATUSES[code];
  return new Reply(status, {
    title: code,
    status,
    code,
    detail: `Detail of ${code}`,
    ...overrides,
  });
}

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function failWithTimeout(): never {
  throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
}

/** A handler whose requests stay pending until the test calls `sendResponse`. */
export function createDeferredHandler() {
  let sendResponse: (response: object) => void = () => undefined;
  const response = new Promise((resolve) => (sendResponse = resolve));
  return { handler: () => response, sendResponse };
}

function parseBody({ data, headers }: InternalAxiosRequestConfig): unknown {
  if (typeof data !== 'string') return data;
  return String(headers.getContentType()).includes('json')
    ? JSON.parse(data)
    : Object.fromEntries(new URLSearchParams(data));
}

/** An axios adapter that answers from `handlers`. A request with no handler gets a network error. */
export function createFakeServer(initialHandlers: Handlers = {}) {
  const handlers = { ...initialHandlers };
  const requests: RecordedRequest[] = [];
  let isReachable = true;

  const httpAdapter: AxiosAdapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}` as Route,
      query: url.searchParams,
      headers: config.headers.toJSON(),
      body: parseBody(config),
    };
    requests.push(request);

    if (!isReachable) failWithNetworkError();
    const handler = handlers[request.route] ?? failWithNetworkError;
    const result: unknown = typeof handler === 'function' ? await handler(request) : handler;
    const { status, body } = result instanceof Reply ? result : new Reply(200, result);
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    httpAdapter,
    /** An unreachable server fails every request, while the phone still reports a connection. */
    setReachable: (nextIsReachable: boolean) => void (isReachable = nextIsReachable),
    setHandlers: (nextHandlers: Handlers) => void Object.assign(handlers, nextHandlers),
    getRequests: (route: Route) => requests.filter((request) => request.route === route),
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
