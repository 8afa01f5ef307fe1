import type { ServerInfo } from '@reef/core/account/contract';
import { create } from 'zustand';
import { http } from './http';

/** Empty until the server has answered. */
export const useServerInfo = create<Partial<ServerInfo>>(() => ({}));

export const loadServerInfo = () =>
  http.get<ServerInfo>('/health').then(
    ({ data }) => useServerInfo.setState(data, true),
    // The app works offline without it.
    () => undefined,
  );
