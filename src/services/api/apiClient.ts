import { type AxiosError, isCancel } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { client } from './generated/client.gen';

const TIMEOUT_MS = 10_000;
const READ_ATTEMPT_COUNT = 3;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  /** Called when the server rejects the current token. */
  onUnauthenticated: () => void;
}

function isRetryableRead(error: AxiosError): boolean {
  const isServerFailure = error.response === undefined || error.response.status >= 500;
  return error.config?.method === 'get' && isServerFailure && !isCancel(error);
}

export function configureApiClient({
  apiUrl,
  getToken,
  onUnauthenticated,
}: ApiClientOptions): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/$/, ''), timeout: TIMEOUT_MS, auth: getToken });
  axiosRetry(client.instance, {
    retries: READ_ATTEMPT_COUNT - 1,
    retryCondition: isRetryableRead,
    retryDelay: retryCount => exponentialDelay(retryCount),
    shouldResetTimeout: true,
  });
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    // A late response to an earlier session's request must not end the current session.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && hasCurrentToken) onUnauthenticated();
    throw error;
  });
}

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}
