import type { ImportedReading } from './plan';

/** Equal for duplicates. Nine digits count, as a conversion may blur the rest. */
export const samenessKey = ({
  paramKey,
  takenAt,
  value,
}: Pick<ImportedReading, 'paramKey' | 'takenAt' | 'value'>) =>
  `${paramKey}\n${takenAt}\n${value.toPrecision(9)}`;
