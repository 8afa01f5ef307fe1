import { KIND_FACTS, TANK_KINDS } from '@reef/core/parameters/tankKinds';

export const KIND_OPTIONS = TANK_KINDS.map((value) => ({
  value,
  label: KIND_FACTS[value].label,
}));

export const UNIT_SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;
