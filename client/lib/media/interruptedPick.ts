import { create } from 'zustand';
import type { RecordStore } from '../store/recordStore';
import type { ChosenFile } from './pickFile';
import { pickedBeforeRestart } from './pickFromDevice';

/** The screen that opened the camera or the library. */
export interface PickOrigin {
  name: string;
  params?: object;
}

const ORIGIN_KEY = 'media/pickOrigin';

/** Files that wait for the picker of the screen that asked for them. */
export const useRecoveredFiles = create<Record<string, ChosenFile[]>>(
  () => ({}),
);

/** Android may end the app while `pick` has another one in front. */
export async function notingOrigin<T>(
  store: RecordStore,
  origin: PickOrigin,
  pick: () => Promise<T>,
) {
  await store.setLocal(ORIGIN_KEY, origin);
  return pick().finally(() => store.setLocal(ORIGIN_KEY, undefined));
}

/** Gives the screen to go back to, if files were chosen for it in the meantime. */
export async function recoverPick(store: RecordStore) {
  const origin = await store.getLocal<PickOrigin>(ORIGIN_KEY);
  if (!origin) return undefined;
  const files = await pickedBeforeRestart();
  await store.setLocal(ORIGIN_KEY, undefined);
  if (files.length === 0) return undefined;
  useRecoveredFiles.setState({ [origin.name]: files });
  return origin;
}
