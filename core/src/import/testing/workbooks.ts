import writeXlsxFile from 'write-excel-file/node';

export const day = (iso) => ({
  value: new Date(`${iso}Z`),
  format: 'dd/mm/yyyy',
});

export const workbook = async (sheets) =>
  new Uint8Array(
    await writeXlsxFile(
      Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
    ).toBuffer(),
  );

export const log = (alk) => [
  [null, 'Date', 'Alk', 'SG'],
  [null, day('2026-03-02T00:00'), alk, 1.026],
];
