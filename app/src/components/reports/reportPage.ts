import type { Person } from '@learning/core/contract/views';
import escapeHtml from 'escape-html';
import { colors } from '../../config/theme';

type Cell = string | number;

export interface ReportTable {
  title: string;
  columns: string[];
  rows: Cell[][];
}

export interface PrintedReport {
  title: string;
  /** What it covers, such as a period or a course. */
  about: string;
  person: Person;
  figures: { label: string; value: Cell }[];
  tables: ReportTable[];
}

const STYLE = `
  @page { margin: 18mm; }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 10pt/1.4 Roboto, -apple-system, Arial, sans-serif; color: ${colors.body}; }
  header { display: flex; justify-content: space-between; gap: 12pt; padding-bottom: 6pt;
    border-bottom: 2pt solid ${colors.brand}; color: ${colors.secondary}; }
  h1 { margin: 14pt 0 2pt; font-size: 20pt; color: ${colors.brand}; }
  h2 { margin: 18pt 0 6pt; font-size: 12pt; color: ${colors.brand}; break-after: avoid; }
  p { margin: 0; }
  dl { display: flex; gap: 6pt; margin: 14pt 0 0; }
  dl div { flex: 1; padding: 8pt 10pt; border-radius: 6pt; background: ${colors['brand-tint']}; }
  dd { margin: 0; font-size: 15pt; font-weight: bold; color: ${colors.heading}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th { background: ${colors.page}; color: ${colors.heading}; white-space: nowrap; }
  th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid ${colors.hairline}; text-align: left;
    vertical-align: top; overflow-wrap: anywhere; }`;

const tag = (name: string, text: Cell): string => `<${name}>${escapeHtml(String(text))}</${name}>`;
const row = (name: string, cells: Cell[]): string =>
  `<tr>${cells.map(cell => tag(name, cell)).join('')}</tr>`;

const table = ({ title, columns, rows }: ReportTable): string =>
  tag('h2', title) +
  (rows.length === 0
    ? tag('p', 'Nothing to show.')
    : `<table><thead>${row('th', columns)}</thead>${rows.map(cells => row('td', cells)).join('')}</table>`);

/** The one template of every exported report, on a phone and in a browser. */
export const reportPage = (
  { title, about, person, figures, tables }: PrintedReport,
  company: string,
  printedOn: string,
): string => `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style></head>
  <body>
    <header>${tag('b', company)}${tag('span', printedOn)}</header>
    ${tag('h1', title)}
    <p>${tag('b', person.name)} ${tag('span', `· ${person.jobRole} · ${person.department}`)}</p>
    ${tag('p', about)}
    <dl>${figures.map(({ label, value }) => `<div>${tag('dt', label)}${tag('dd', value)}</div>`).join('')}</dl>
    ${tables.map(table).join('')}
  </body>
</html>`;
