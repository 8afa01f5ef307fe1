import type { Option } from '../Choices';

export const optionsOf = <V extends string>(names: Record<V, string>) =>
  Object.entries(names).map(([value, label]) => ({
    value,
    label,
  })) as Option<V>[];
