/** The export's headings, by which the importer knows a file as its own. */
export const READING_HEADINGS = [
  'Date',
  'Parameter',
  'Value',
  'Unit',
  'Source',
  'Lab or controller',
  'Not detected',
  'Note',
];
