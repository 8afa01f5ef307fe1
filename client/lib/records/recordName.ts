const NAME_FIELDS = ['name', 'title', 'label', 'lab', 'vendor'];

/** What the keeper called a record, if its kind has a name. */
export const recordName = (data: object) =>
  NAME_FIELDS.map((field) => (data as Record<string, string>)[field]).find(
    Boolean,
  );
