import { create } from 'axios';
import { addBearer, type TokenSource } from './bearer';
import { getServerAddress } from './serverAddress';

let tokenSource: TokenSource | undefined;

export const http = create({ timeout: 60_000 });

http.interceptors.request.use((config) => {
  config.baseURL = getServerAddress();
  return config;
});

addBearer(http, () => tokenSource);

export function setTokenSource(source: TokenSource | undefined) {
  tokenSource = source;
}
