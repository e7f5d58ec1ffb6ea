import createClient, { type Client } from 'openapi-fetch';

import { SECOND_MS } from '@/lib/dates';
import type { Services } from '@/services/services';

import type { components, paths } from './schema.generated';

export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The server answered with an error status. A network failure or timeout is another `Error`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed with status ${status} and code ${code}`);
  }
}

export function createApiClient(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  token?: string | null,
): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch,
  });
}

/** Returns request options that abort the request after `timeoutMs`. */
export function withTimeout(timeoutMs = REQUEST_TIMEOUT_MS): { signal: AbortSignal } {
  return { signal: AbortSignal.timeout(timeoutMs) };
}

/** Returns the body of a successful response, and throws `ApiError` for any other. */
export function unwrapResponse<Data>(result: {
  data?: Data;
  error?: Partial<ApiSchemas['ErrorBody']>;
  response: Response;
}): Data {
  const { data, error, response } = result;
  if (response.ok) return data as Data;
  const retryAfter = response.headers.get('Retry-After');
  throw new ApiError(response.status, error?.code ?? null, retryAfter ? Number(retryAfter) : null);
}
