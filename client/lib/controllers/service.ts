import type {
  Access,
  LinkChange,
  NewLink,
  RefreshResult,
  Sensor,
} from '@reef/core/controllers/contract';
import type { AxiosResponse } from 'axios';
import { http } from '../api/http';
import { syncNow } from '../sync/status';

/** Links and their readings change on the server, and arrive by sync. */
async function thenSync<T>(request: Promise<AxiosResponse<T>>) {
  const { data } = await request;
  await syncNow();
  return data;
}

const sensorsIn = ({ data }: AxiosResponse<{ sensors: Sensor[] }>) =>
  data.sensors;

export const findSensors = (access: Access) =>
  http.post('/controllers/sensors', access).then(sensorsIn);

export const sensorsOfLink = (id: string) =>
  http.get(`/controllers/${id}/sensors`).then(sensorsIn);

export const addLink = (link: NewLink) =>
  thenSync(http.post<RefreshResult>('/controllers', link));

export const changeLink = (id: string, change: LinkChange) =>
  thenSync(http.patch<RefreshResult>(`/controllers/${id}`, change));

export const removeLink = (id: string) =>
  thenSync(http.delete(`/controllers/${id}`));

export const refreshLink = (id: string) =>
  thenSync(http.post<RefreshResult>(`/controllers/${id}/refresh`));

export const refreshEveryLink = () =>
  thenSync(http.post('/controllers/refresh'));
