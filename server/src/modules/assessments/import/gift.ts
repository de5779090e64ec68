import gift, { type GIFTQuestion, type TextChoice, type TextFormat } from 'gift-pegjs';
import MarkdownIt from 'markdown-it';
import sanitizeHtml from 'sanitize-html';
import { type Draft, quote, type Reading } from './draft';

const markdown = new MarkdownIt({ html: true });
const MAX_BLOCK_LENGTH = 20_000;
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };
const UNSUPPORTED = {
  Matching: 'a matching question, which assessments here do not have',
  Numerical: 'a numerical question, which assessments here do not have',
  Description: 'text with no answers in braces',
};

export interface Block {
  row: number;
  source: string;
}

/** Blank lines part questions. Each is parsed alone, so that one mistake costs one question. */
export function splitBlocks(text: string): Block[] {
  const blocks: Block[] = [];
  let open: Block | undefined;
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (/^\s*(\$CATEGORY:|$)/.test(line)) {
      open = undefined;
    } else if (open) {
      open.source += /^\s*\/\//.test(line) ? '' : `\n${line.trimEnd()}`;
    } else if (!/^\s*\/\//.test(line)) {
      open = { row: index + 1, source: line.trim() };
      blocks.push(open);
    }
  });
  return blocks;
}

/** Questions here are plain text, so formatting is dropped and paragraphs become lines. */
function plain(rich: TextFormat | null | undefined): string {
  if (rich?.format !== 'html' && rich?.format !== 'markdown') {
    return rich?.text ?? '';
  }
  const html = rich.format === 'html' ? rich.text : markdown.render(rich.text);
  const lines = html.replace(/\s+/g, ' ').replace(/<br\b|<\/(p|li|div|tr|h\d)>/gi, '\n$&');
  return sanitizeHtml(lines, { allowedTags: [] })
    .replace(/&(lt|gt|amp);/g, entity => ENTITIES[entity] ?? entity)
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

const credit = ({ weight, isCorrect }: TextChoice): number => weight ?? (isCorrect ? 100 : 0);

const labelled = (label: string, feedback: TextFormat | null): string =>
  feedback ? `${label} — ${plain(feedback)}` : '';

type Supported = Extract<GIFTQuestion, { type: 'MC' | 'TF' | 'Short' | 'Essay' }>;

function toDraft(question: Supported): Draft {
  const text = plain(question.stem).replace(/ _____ (?=[.,;:!?])/, ' _____');
  const explain = (...notes: string[]) =>
    [plain(question.globalFeedback), ...notes].filter(Boolean).join('\n');
  if (question.type === 'Essay') {
    return { type: 'short', text, explanation: explain() };
  }
  if (question.type === 'TF') {
    // In GIFT the first feedback is for a wrong answer and the second for a right one.
    const explanation = explain(
      labelled('If wrong', question.trueFeedback),
      labelled('If right', question.falseFeedback),
    );
    return { type: 'truefalse', text, correct: [question.isTrue ? 0 : 1], explanation };
  }
  const { choices } = question;
  const options = choices.map(choice => plain(choice.text));
  const feedback = choices.map(choice => labelled(plain(choice.text), choice.feedback));
  // Marks here are all or nothing: beside a fully right answer, a partly right one is wrong.
  const needed = choices.some(choice => credit(choice) === 100) ? 100 : Number.MIN_VALUE;
  const correct = choices.flatMap((choice, index) => (credit(choice) >= needed ? [index] : []));
  if (question.type === 'Short') {
    const accepted = `Accepted answers: ${correct.map(index => options[index]).join('; ')}`;
    return { type: 'short', text, explanation: explain(accepted, ...feedback) };
  }
  const type = correct.length > 1 ? 'multi' : 'single';
  return { type, text, options, correct, explanation: explain(...feedback) };
}

function parseBlock(source: string): GIFTQuestion | undefined {
  // Moodle takes a lone colon as text, but the parser wants it escaped outside numerical answers.
  const escaped = /\{\s*#(?!###)/.test(source)
    ? source
    : source.replace(/\\.|::|:/g, match => (match === ':' ? '\\:' : match));
  try {
    return gift.parse(escaped)[0];
  } catch (error) {
    if (error instanceof gift.SyntaxError) {
      return undefined;
    }
    throw error;
  }
}

export function readGiftBlock({ row, source }: Block): Reading {
  if (source.length > MAX_BLOCK_LENGTH) {
    return { row, problem: `${quote(source)} is too long for one question.` };
  }
  const question = parseBlock(source);
  if (!question || question.type === 'Category') {
    return {
      row,
      problem: `${quote(source)} is not valid GIFT. Check its braces, leave a blank line between questions, and put \\ before a literal ~ = # { or }.`,
    };
  }
  const name = quote(question.title ?? plain(question.stem).replace(/ _____ \.$/, ''));
  switch (question.type) {
    case 'Matching':
    case 'Numerical':
    case 'Description':
      return { row, problem: `${name} is ${UNSUPPORTED[question.type]}.` };
    default:
      return question.stem.format !== 'plain' && /<img\s|!\[[^\]]*\]\(/i.test(source)
        ? { row, problem: `${name} has a picture, and questions here are text only.` }
        : { row, draft: toDraft(question) };
  }
}
