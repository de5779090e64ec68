/** What the buttons of the lesson editor do to its Markdown. */

export interface Edit {
  text: string;
  start: number;
  end: number;
}

const WRAPS = { bold: '**', italic: '*' };
const LINE_MARKS = { heading: '## ', bullets: '- ', numbers: '1. ', quote: '> ' };
const ANY_LINE_MARK = /^(#{1,6}|[-*>]|\d+\.) /;

export type Format = keyof typeof WRAPS | keyof typeof LINE_MARKS | 'link';

/** Markdown ignores a mark that has a space on its inner side. */
function withoutEdgeSpaces({ text, start, end }: Edit): Edit {
  const chosen = text.slice(start, end);
  const from = end - chosen.trimStart().length;
  return { text, start: from, end: from + chosen.trim().length };
}

function wrap(edit: Edit, mark: string): Edit {
  const { text, start, end } = withoutEdgeSpaces(edit);
  const [before, chosen, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const stars = Math.min(/\**$/.exec(before.slice(-3))?.[0].length ?? 0, /^\**/.exec(after)?.[0].length ?? 0);
  // One star is italic, two are bold and three are both.
  if (stars === mark.length || stars === 3) {
    return { text: before.slice(0, -mark.length) + chosen + after.slice(mark.length), start: start - mark.length, end: end - mark.length };
  }
  const words = chosen || 'text';
  return { text: before + mark + words + mark + after, start: start + mark.length, end: start + mark.length + words.length };
}

function markLines({ text, start, end }: Edit, format: keyof typeof LINE_MARKS): Edit {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const lineEnd = text.indexOf('\n', Math.max(start, end - 1));
  const to = lineEnd === -1 ? text.length : lineEnd;
  const lines = text.slice(from, to).split('\n');
  const markOf = (index: number): string => (format === 'numbers' ? `${index + 1}. ` : LINE_MARKS[format]);
  const marked = lines.every((line, index) => line.startsWith(markOf(index)));
  const block = lines.map((line, index) => (marked ? '' : markOf(index)) + line.replace(ANY_LINE_MARK, '')).join('\n');
  const caret = from + block.length;
  return { text: text.slice(0, from) + block + text.slice(to), start: lines.length > 1 ? from : caret, end: caret };
}

function link({ text, start, end }: Edit): Edit {
  const opening = `${text.slice(0, start)}[${text.slice(start, end) || 'link text'}](https://`;
  return { text: `${opening})${text.slice(end)}`, start: opening.length, end: opening.length };
}

/** Applies a format to the selection, or takes it off if it is there, and says what to select next. */
export function applyFormat(edit: Edit, format: Format): Edit {
  if (format === 'link') {
    return link(edit);
  }
  return format === 'bold' || format === 'italic' ? wrap(edit, WRAPS[format]) : markLines(edit, format);
}
