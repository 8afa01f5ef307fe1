import { v5 } from 'uuid';

const NAMESPACE = '6f1d3c0e-5b7a-4c8e-9a42-7e0b8d2f4a61';

/** The same parts give the same id everywhere, so devices can't make twins. */
export const derivedId = (...parts: (string | number)[]) =>
  v5(JSON.stringify(parts), NAMESPACE);

export const targetId = (tankId: string, paramKey: string) =>
  derivedId('tankTarget', tankId, paramKey);

export const alertSettingId = (tankId: string, paramKey: string) =>
  derivedId('alertSetting', tankId, paramKey);

export const controllerReadingId = (
  controllerId: string,
  paramKey: string,
  takenAt: number,
) => derivedId('reading', controllerId, paramKey, takenAt);
