import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  /** Replaces the transport; axios selects the platform's own by default. */
  httpAdapter?: AxiosAdapter;
}

export function createHttpClient({ apiUrl, httpAdapter }: HttpOptions): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes an array as `country=SN&country=ML`.
    paramsSerializer: { indexes: null },
    // Gives a timeout the code ETIMEDOUT, distinct from that of an aborted connection.
    transitional: { clarifyTimeoutError: true },
  });
}
