import type { Report } from './aiReport';
import { inWords } from './labels';
import type { ReportSection } from './readingSections';
import { plainValue, type Value } from './tables';

/** A keeper's text can't break out of its cell or become a link or markup. */
const markdownText = (value: Value) =>
  String(plainValue(value))
    .replace(/[\\|`*_<>[\]]/g, '\\$&')
    .replace(/\s+/g, ' ');

function markdownSection({ title, fields, rows }: ReportSection) {
  const used = fields.map((_, at) =>
    rows.some((row) => plainValue(row[at]) !== ''),
  );
  const line = (cells: string[]) =>
    `| ${cells.filter((_, at) => used[at]).join(' | ')} |`;
  return [
    `## ${title}`,
    '',
    line(fields.map(inWords)),
    line(fields.map(() => '---')),
    ...rows.map((row) => line(row.map(markdownText))),
  ].join('\n');
}

function asMarkdown({
  tank,
  exportedAt,
  timeZone,
  from,
  to,
  about,
  sections,
}: Report) {
  const facts = [
    `Volume: ${tank.volume} ${tank.volumeUnit}`,
    `Dates: ${from ?? 'the first record'} to ${to ?? 'the last record'}`,
    `Exported: ${exportedAt} (${timeZone})`,
    ...about,
  ];
  return `${[
    `# Reef tank: ${markdownText(tank.name)}`,
    facts.map((fact) => `- ${fact}`).join('\n'),
    ...sections.filter(({ rows }) => rows.length > 0).map(markdownSection),
  ].join('\n\n')}\n`;
}

function asJson({ sections, ...facts }: Report) {
  const records = sections.map(({ key, fields, rows }) => [
    key,
    rows.map((row) =>
      Object.fromEntries(fields.map((field, at) => [field, row[at]])),
    ),
  ]);
  return `${JSON.stringify({ ...facts, records: Object.fromEntries(records) }, null, 1)}\n`;
}

const FORMATS = {
  markdown: { write: asMarkdown, extension: 'md', mimeType: 'text/markdown' },
  json: { write: asJson, extension: 'json', mimeType: 'application/json' },
};

export type AiFormat = keyof typeof FORMATS;

export function reportFile(report: Report, format: AiFormat) {
  const { write, extension, mimeType } = FORMATS[format];
  return {
    name: `${report.tank.name} report.${extension}`,
    mimeType,
    content: write(report),
  };
}
