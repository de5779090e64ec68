import type { AttemptSummary } from '@learning/core/contract/attempts';
import type { Outcome } from '@learning/core/contract/marking';
import type { KeyPolicy } from '@learning/core/rules/attempts';
import type { QuestionType } from '@learning/core/rules/scoring';
import type { Tone } from '../../config/theme';
import type { IconName } from '../Icon';

export const QUESTION_LOOKS: Record<QuestionType, { name: string; hint: string; icon: IconName }> =
  {
    single: { name: 'Single choice', hint: 'Select one', icon: 'radiobox-marked' },
    multi: { name: 'Multiple choice', hint: 'Select all that apply', icon: 'check-all' },
    truefalse: { name: 'True or false', hint: 'True or false', icon: 'scale-balance' },
    short: { name: 'Short answer', hint: 'Answer in your own words', icon: 'pencil' },
  };

interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const OUTCOME_LOOKS: Record<Outcome, Look> = {
  passed: { label: 'Passed', tone: 'success', icon: 'check-decagram' },
  failed: { label: 'Not passed', tone: 'danger', icon: 'close-circle' },
  marking: { label: 'In review', tone: 'pending', icon: 'timer-sand' },
  not_taken: { label: 'Not taken', tone: 'neutral', icon: 'minus-circle' },
};

export function attemptLook({ status, passed }: AttemptSummary): Look {
  if (status === 'in_progress') return { label: 'In progress', tone: 'brand', icon: 'clock' };
  return OUTCOME_LOOKS[passed === null ? 'marking' : passed ? 'passed' : 'failed'];
}

/** Each completes "Correct answers show …". */
export const KEY_MOMENTS: Record<KeyPolicy, string> = {
  after_submit: 'after each attempt',
  after_last_attempt: 'after a pass or the last attempt',
  after_pass: 'only after a pass',
};
