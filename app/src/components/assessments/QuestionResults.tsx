import type { AssessmentReport, QuestionReport } from '@learning/core/contract/marking';
import { toggleOption } from '@learning/core/rules/answers';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { cn } from '../../config/classNames';
import { useRegradeMutation } from '../../services/AssessmentService';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { Choice } from '../Choice';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { useColumn } from '../ScreenBody';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { QuestionCard } from './QuestionCard';

interface RegradeProps {
  courseId: string;
  question: QuestionReport;
  onClose: () => void;
}

function RegradeSheet({ courseId, question, onClose }: RegradeProps): ReactElement {
  const [correct, setCorrect] = useState(question.correct);
  const [regrade] = useRegradeMutation();
  const confirm = async (): Promise<void> => {
    const body = { questionId: question.id, correct };
    const { raised, lowered, skipped } = await regrade({ params: { id: courseId }, body }).unwrap();
    const left = skipped > 0 ? `, ${skipped} had other options` : '';
    showToast(`Regraded: ${raised} up, ${lowered} down${left}`);
  };
  return (
    <ConfirmSheet
      visible
      title="Correct the key"
      message={question.text}
      confirmLabel="Regrade"
      onConfirm={confirm}
      onClose={onClose}
    >
      {question.options.map((option, index) => (
        <Choice
          key={index}
          kind={question.type === 'multi' ? 'checkbox' : 'radio'}
          label={option}
          checked={correct.includes(index)}
          onPress={() => setCorrect(toggleOption(question.type, correct, index))}
        />
      ))}
      <Notice>
        Every attempt with this question is scored again, and learners whose score changes are told.
        Nobody loses a completion.
      </Notice>
    </ConfirmSheet>
  );
}

export function QuestionResults({
  courseId,
  report,
}: {
  courseId: string;
  report: AssessmentReport;
}): ReactElement {
  const [regrading, setRegrading] = useState<QuestionReport>();
  const renderQuestion = (question: QuestionReport, index: number): ReactElement => {
    const { answeredCount, correctCount, optionCounts, otherKeyCount } = question;
    const percent = Math.round((100 * correctCount) / Math.max(1, answeredCount));
    const color =
      answeredCount === 0
        ? 'hairline'
        : percent >= report.passMark
          ? 'success-chart'
          : 'danger-fill';
    const edge = {
      hairline: 'border-hairline',
      'success-chart': 'border-success-chart',
      'danger-fill': 'border-danger-fill',
    }[color];
    return (
      <QuestionCard
        question={question}
        place={`Question ${index + 1}`}
        optionNotes={optionCounts.map(count => `${count} chose`)}
        className={`border-l-4 ${edge}`}
      >
        <ProgressBar
          percent={percent}
          tone={color}
          label={`Right answers to question ${index + 1}`}
          className="mt-1"
        />
        <Text variant="label">
          {answeredCount > 0
            ? `${percent}% right · ${correctCount} of ${countOf(answeredCount, 'attempt')}`
            : 'No answers yet'}
        </Text>
        {otherKeyCount > 0 && (
          <Notice tone="warning">{`${countOf(otherKeyCount, 'attempt was', 'attempts were')} graded with an earlier key.`}</Notice>
        )}
        {question.type !== 'short' && (
          <Button
            label="Correct the key"
            accessibilityLabel={`Correct the key of question ${index + 1}`}
            variant="soft"
            compact
            className="self-start"
            onPress={() => setRegrading(question)}
          />
        )}
      </QuestionCard>
    );
  };
  return (
    <>
      <FlatList
        tabIndex={0}
        data={report.questions}
        renderItem={({ item, index }) => renderQuestion(item, index)}
        className="flex-1"
        contentContainerClassName={cn(useColumn(), 'gap-2.5 py-3')}
        ListHeaderComponent={
          <Text variant="caption">{`Pass mark ${report.passMark}%${report.averageScore === null ? '' : ` · Average best score ${report.averageScore}%`}`}</Text>
        }
      />
      {regrading && (
        <RegradeSheet
          courseId={courseId}
          question={regrading}
          onClose={() => setRegrading(undefined)}
        />
      )}
    </>
  );
}
