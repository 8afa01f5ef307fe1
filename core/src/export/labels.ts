import type { RecordKind } from '../records/kinds';

const KIND_LABELS: Partial<Record<RecordKind, string>> = {
  settings: 'Settings',
  tank: 'Tank details',
  parameterDef: 'Custom parameters',
  tankTarget: 'Targets',
  icpReport: 'Lab reports',
  doseLog: 'Doses',
  taskCompletion: 'Tasks done',
  livestock: 'Livestock',
  media: 'Photo list',
  parMap: 'PAR maps',
  equipment: 'Equipment',
  controllerLink: 'Controllers',
};

/** `mlPerDay` becomes `Ml per day`. */
export const inWords = (name: string) =>
  name
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/ [A-Z]/g, (start) => start.toLowerCase())
    .replace(/^./, (first) => first.toUpperCase());

export const kindLabel = (kind: RecordKind) =>
  KIND_LABELS[kind] ?? `${inWords(kind)}s`;
