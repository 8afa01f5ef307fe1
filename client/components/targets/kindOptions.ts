import { KIND_FACTS, TANK_KINDS } from '@reef/core/parameters/tankKinds';

export const KIND_OPTIONS = TANK_KINDS.map((value) => ({
  value,
  label: KIND_FACTS[value].label,
}));
