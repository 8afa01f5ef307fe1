import { isAxiosError, type AxiosInstance } from 'axios';

export interface TokenSource {
  /** A token, fetching one first if the session was resumed without. */
  token(): Promise<string>;
  /** A token other than the refused one. Callers share one refresh. */
  renew(refused: string): Promise<string>;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Ties a retry to the account that made the first attempt. */
    bearer?: { getSource(): TokenSource; token: string; isRetry?: boolean };
    /** Sends no bearer token, and takes a 401 as the answer. */
    anonymous?: boolean;
  }
}

/** Signs every request, and answers a 401 with one refresh and one retry. */
export function addBearer(
  client: AxiosInstance,
  currentSource: () => TokenSource | undefined,
) {
  client.interceptors.request.use(async (config) => {
    const source = currentSource();
    if (!config.bearer && !config.anonymous && source) {
      config.bearer = { getSource: () => source, token: await source.token() };
    }
    if (config.bearer) {
      config.headers.Authorization = `Bearer ${config.bearer.token}`;
    }
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config =
      isAxiosError(error) && error.response?.status === 401
        ? error.config
        : undefined;
    if (!config?.bearer || config.bearer.isRetry) throw error;
    const { getSource, token: refused } = config.bearer;
    const token = await getSource().renew(refused);
    return client.request({
      ...config,
      bearer: { getSource, token, isRetry: true },
    });
  });
}
