import { themes } from '@port-tally/tokens';
import Mustache from 'mustache';
import { i18n } from '@/shared/i18n';
import type { HandoverSheet } from './handover-sheet';

// The page is one A4 sheet by construction: no entry wraps, each list has a most, and the note gets the rest.
const LINES_FOR_LISTS_AND_NOTE = 48;
const LAYOUT = [
  { name: 'incidents', columns: 1, mostLines: 30 },
  { name: 'drafts', columns: 2, mostLines: 1 },
  { name: 'weighings', columns: 4, mostLines: 5 },
  { name: 'tickets', columns: 3, mostLines: 4 },
] as const;

const { text, secondText, cardOutline } = themes.day.colours;

// Mustache escapes every value, so whatever a user typed stays text.
const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: A4; margin: 12mm; }
  * { margin: 0; padding: 0; min-width: 0; }
  body { font: 8.5pt/4mm sans-serif; font-variant-numeric: tabular-nums; color: ${text}; }
  h1 { font-size: 16pt; line-height: 8mm; }
  h2 { font-size: 10pt; line-height: 5mm; margin-top: 2mm; border-bottom: 0.3mm solid ${cardOutline}; }
  small, dt, footer { font-size: 8.5pt; line-height: 4mm; font-weight: normal; color: ${secondText}; }
  dl { display: grid; grid-template-columns: repeat(6, 1fr); margin-top: 2mm; }
  dd { font-size: 12pt; line-height: 5mm; font-weight: bold; }
  ul { display: grid; column-gap: 2mm; list-style: none; }
  li, header p { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  .note { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: {{noteLines}};
    overflow: hidden; overflow-wrap: anywhere; white-space: pre-line; }
  footer { margin-top: 2mm; }
</style>
<header>
  <h1>{{title}} <small>{{status}}</small></h1>
  <p><b>{{operator}}</b> · {{period}}</p>
  <p>{{place}}{{#progress}} · {{.}}{{/progress}}</p>
</header>
<dl>{{#counts}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/counts}}</dl>
<h2>{{noteTitle}}</h2>
<p class="note">{{note}}{{^note}}{{none}}{{/note}}</p>
{{#lists}}
<h2>{{title}} <small>{{more}}</small></h2>
<ul style="grid-template-columns: repeat({{columns}}, 1fr)">
  {{#entries}}<li><b>{{subject}}</b> · {{facts}}{{#note}} · {{note}}{{/note}}</li>{{/entries}}
  {{^entries}}<li>{{none}}</li>{{/entries}}
</ul>
{{/lists}}
<footer>{{asOf}}. {{cutShort}}</footer>
</html>`;

const t = i18n.getFixedT(null, 'handover');

export function handoverPage(sheet: HandoverSheet): string {
  const lists = LAYOUT.map(({ name, columns, mostLines }) => {
    const { title, entries: all } = sheet.lists[name];
    const entries = all.slice(0, columns * mostLines);
    const more = all.length > entries.length ? t('more', { count: all.length - entries.length }) : '';
    return { title, more, columns, entries, lines: Math.max(1, Math.ceil(entries.length / columns)) };
  });
  return Mustache.render(TEMPLATE, {
    ...sheet,
    lists,
    noteLines: lists.reduce((left, { lines }) => left - lines, LINES_FOR_LISTS_AND_NOTE),
    language: i18n.language,
    title: t('pageTitle'),
    noteTitle: t('note'),
    none: t('none'),
    cutShort: t('cutShort'),
  });
}
