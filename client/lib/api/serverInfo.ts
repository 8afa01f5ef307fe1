import type { ServerInfo } from '@reef/core/account/contract';
import { create } from 'zustand';
import { onWakeUp } from '../sync/wakeUps';
import { http } from './http';

/** Empty until the server has answered. */
export const useServerInfo = create<Partial<ServerInfo>>(() => ({}));

let stopWaiting: (() => void) | undefined;

/** The app works offline without it, and asks again when it next wakes. */
export async function loadServerInfo() {
  const reply = await http.get<ServerInfo>('/health').catch(() => undefined);
  stopWaiting?.();
  stopWaiting = reply ? undefined : onWakeUp(loadServerInfo);
  if (reply) useServerInfo.setState(reply.data, true);
}

/** Asks again if the last try failed. */
export async function ensureServerInfo() {
  if (stopWaiting) await loadServerInfo();
}
