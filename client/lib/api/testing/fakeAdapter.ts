import { AxiosError } from 'axios';

/** An axios adapter. `answer` gives `[status, data]`, or nothing when offline. */
export const fakeAdapter = (answer) => async (config) => {
  const [status, data] = (await answer(config)) ?? [];
  if (!status) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { status, data, config, headers: {}, statusText: '' };
  if (status < 300) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
};
