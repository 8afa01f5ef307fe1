/**
 * Readings of one instant are ordered by id, so an id starts with the row's
 * place among them. The rest says which row it is.
 */
export const orderedId = (rowId: string, place: number) =>
  Math.min(place, 255).toString(16).padStart(2, '0') + rowPart(rowId);

export const rowPart = (id: string) => id.slice(2);

/** Version 0.1 counted an import's ids up from a random start. */
export const countedId = (importId: string, index: number) =>
  importId.slice(0, -8) + index.toString(16).padStart(8, '0');

export const isCountedId = (id: string) => /^.{14}4.{13}000[0-7].{4}$/.test(id);
