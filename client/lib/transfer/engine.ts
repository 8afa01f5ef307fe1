// The parsers and writers, gathered so that the web app loads them as one chunk.
export { buildReport } from '@reef/core/export/aiReport';
export { reportFile } from '@reef/core/export/aiText';
export { exportCsv } from '@reef/core/export/csv';
export { checkFileSize, openFile } from '@reef/core/import/files/openFile';
export { planImport } from '@reef/core/import/planImport';
export { readPastedLab } from '@reef/core/import/readPastedLab';
