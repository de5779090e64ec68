import {
  MAX_QUESTIONS,
  type QuestionInput,
  questionInput,
} from '@learning/core/contract/assessments';
import type { ImportProblem } from '@learning/core/contract/imports';
import { invalid } from '../../../platform/refusals';
import { decodeText } from '../../../platform/spreadsheet';
import { quote, type Reading } from './draft';
import { readGiftBlock, splitBlocks } from './gift';
import { readQuestionSheet } from './sheet';

export interface QuestionPreview {
  courseId?: string;
  questions: QuestionInput[];
}

interface QuestionFile {
  items: (QuestionInput & { row: number })[];
  problems: ImportProblem[];
}

/** Each entry is read on demand, so that an overlong file is refused before it costs anything. */
async function findEntries(name: string, bytes: Buffer): Promise<(() => Reading)[]> {
  if (/\.(csv|tsv|xlsx?)$/i.test(name) || bytes.includes('PK\x03\x04')) {
    return readQuestionSheet(bytes);
  }
  // Moodle exports GIFT as .txt, and so do spreadsheets their tab-separated text.
  const text = decodeText(bytes);
  return /\.gift$/i.test(name) || /\{\s*([=~#}]|(T|F|TRUE|FALSE)\s*[#}])|\$CATEGORY:/.test(text)
    ? splitBlocks(text).map(block => () => readGiftBlock(block))
    : readQuestionSheet(bytes);
}

export async function readQuestionFile(name: string, bytes: Buffer): Promise<QuestionFile> {
  if (bytes.length === 0) {
    throw invalid('file', 'This file is empty.');
  }
  const entries = await findEntries(name, bytes);
  if (entries.length > MAX_QUESTIONS) {
    throw invalid(
      'file',
      `This file has ${entries.length} questions, and an assessment holds at most ${MAX_QUESTIONS}.`,
    );
  }
  const file: QuestionFile = { items: [], problems: [] };
  for (const reading of entries.map(read => read())) {
    const { row } = reading;
    if ('problem' in reading) {
      file.problems.push({ row, message: reading.problem });
      continue;
    }
    const { data, error } = questionInput.safeParse(reading.draft);
    if (data) {
      file.items.push({ ...data, row });
    } else {
      const about = reading.draft.text ? `${quote(reading.draft.text)}: ` : '';
      file.problems.push({ row, message: about + (error.issues[0]?.message ?? '') });
    }
  }
  return file;
}
