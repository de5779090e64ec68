import type { Attempt, AttemptQuestion } from '@learning/core/contract/attempts';
import type { Answer } from '@learning/core/rules/scoring';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '../../config/classNames';
import { Icon } from '../Icon';
import { useColumn } from '../ScreenBody';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AnswerInset } from './AnswerInset';

const VERDICTS = {
  true: { name: 'check-circle', tone: 'success', label: 'Correct' },
  false: { name: 'close-circle', tone: 'danger', label: 'Wrong' },
  null: { name: 'timer-sand', tone: 'pending', label: 'Waiting for a mark' },
  undefined: { name: 'circle-outline', tone: 'hint' },
} as const;

interface DetailsProps {
  question: Omit<AttemptQuestion, 'id'>;
  answer: Answer | undefined;
  answerLabel: string;
}

export function AnswerDetails({ question, answer, answerLabel }: DetailsProps): ReactElement {
  const { options, correct = [], isCorrect, explanation, comment } = question;
  const tone = isCorrect ? 'success' : isCorrect === false ? 'danger' : 'neutral';
  return (
    <>
      <AnswerInset label={answerLabel} answer={answer} options={options} tone={tone} />
      {!isCorrect && correct.length > 0 && (
        <AnswerInset label="Correct answer" answer={correct} options={options} tone="success" />
      )}
      {!!comment && <AnswerInset label="Marker's comment" answer={comment} />}
      {!!explanation && <AnswerInset label="Explanation" answer={explanation} />}
    </>
  );
}

/** Every question with its verdict. Wrong ones start open, since they are what is worth reading. */
export function AnswerList({
  attempt,
  header,
}: {
  attempt: Attempt;
  header: ReactNode;
}): ReactElement {
  const { questions, answers, learner } = attempt;
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const renderRow = (question: AttemptQuestion, index: number): ReactElement => {
    const open = toggled[question.id] ?? (question.isCorrect === false || !!question.comment);
    return (
      <View
        className={cn(
          'bg-card px-4',
          index === 0 && 'rounded-t-xl',
          index === questions.length - 1 && 'rounded-b-xl',
        )}
      >
        <Touchable
          aria-expanded={open}
          onPress={() => setToggled({ ...toggled, [question.id]: !open })}
          className={cn(
            'flex-row items-center gap-2.5 py-3.5',
            index > 0 && 'border-t border-hairline',
          )}
        >
          <Icon {...VERDICTS[`${question.isCorrect}`]} size={22} />
          <Text
            variant="label"
            tone="heading"
            numberOfLines={open ? undefined : 2}
            className="flex-1"
          >
            {`${index + 1}. ${question.text}`}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="hint" />
        </Touchable>
        {open && (
          <View className="gap-1.5 pb-3.5 pl-8">
            <AnswerDetails
              question={question}
              answer={answers[question.id]}
              answerLabel={learner ? 'Their answer' : 'Your answer'}
            />
          </View>
        )}
      </View>
    );
  };
  return (
    <FlatList
      tabIndex={0}
      data={questions}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={cn(useColumn(), 'pb-6 pt-3')}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {header}
          <Section
            title={learner ? 'All answers' : 'Your answers'}
            note={`Attempt ${attempt.number} of ${Math.max(attempt.number, attempt.standing.attemptsAllowed)}`}
          />
        </View>
      }
    />
  );
}
