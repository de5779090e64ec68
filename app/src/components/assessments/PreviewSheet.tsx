import type { QuestionInput } from '@learning/core/contract/assessments';
import { type Answer, isBlank, isCorrect } from '@learning/core/rules/scoring';
import { type ReactElement, useState } from 'react';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';
import { AnswerDetails } from './AnswerList';
import { QuestionView } from './QuestionView';

interface Props {
  questions: QuestionInput[];
  onClose: () => void;
}

/** The questions as a learner meets them, unsaved edits included. Nothing is recorded. */
export function PreviewSheet({ questions, onClose }: Props): ReactElement {
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<number, Answer>>({});
  const [checked, setChecked] = useState<number>();
  const question = questions[index];
  const answer = answers[index];
  const isLast = index === questions.length - 1;
  return (
    <Sheet
      visible
      tall
      title={`Preview: question ${index + 1} of ${questions.length}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Previous"
            variant="secondary"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            label={isLast ? 'Finish' : 'Next question'}
            onPress={isLast ? onClose : () => setIndex(index + 1)}
          />
        </ButtonRow>
      }
    >
      {question && (
        <QuestionView
          key={index}
          question={question}
          answer={answer}
          onAnswer={given => setAnswers({ ...answers, [index]: given })}
        />
      )}
      {question && checked === index ? (
        <AnswerDetails
          question={{ ...question, isCorrect: isCorrect({ ...question, id: '' }, answer) }}
          answer={answer}
          answerLabel="Your answer"
        />
      ) : (
        <Button
          label="Check answer"
          variant="soft"
          disabled={isBlank(answer)}
          onPress={() => setChecked(index)}
        />
      )}
    </Sheet>
  );
}
