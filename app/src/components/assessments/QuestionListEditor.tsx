import type { QuestionInput } from '@learning/core/contract/assessments';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { cn } from '../../config/classNames';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmSheet } from '../ConfirmSheet';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useColumn } from '../ScreenBody';
import { showToast } from '../Toast';
import { QuestionCard } from './QuestionCard';
import { QuestionImportSheet } from './QuestionImportSheet';
import { QuestionSheet } from './QuestionSheet';

interface Props {
  questions: QuestionInput[];
  onChange: (questions: QuestionInput[]) => void;
  header?: ReactNode;
  error?: string;
}

type Task = { kind: 'edit' | 'delete'; index: number } | { kind: 'import' };

export function QuestionListEditor({ questions, onChange, header, error }: Props): ReactElement {
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const splice = (index: number, count: number, added: QuestionInput[]): void => {
    onChange([...questions.slice(0, index), ...added, ...questions.slice(index + count)]);
    close();
  };
  const swapWithNext = (index: number): void =>
    splice(index, 2, questions.slice(index, index + 2).reverse());

  const renderQuestion = (question: QuestionInput, index: number): ReactElement => {
    const name = `question ${index + 1}`;
    return (
      <QuestionCard question={question} place={`Question ${index + 1}`} className="pb-1">
        <View className="flex-row items-center border-t border-hairline pt-1">
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${name}`}
            icon="pencil"
            variant="link"
            onPress={() => setTask({ kind: 'edit', index })}
          />
          <View className="flex-1" />
          <IconButton
            icon="arrow-up"
            variant="plain"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => swapWithNext(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={`Move ${name} down`}
            disabled={index === questions.length - 1}
            onPress={() => swapWithNext(index)}
          />
          <IconButton
            icon="delete"
            variant="plain"
            tone="danger"
            label={`Delete ${name}`}
            onPress={() => setTask({ kind: 'delete', index })}
          />
        </View>
      </QuestionCard>
    );
  };

  return (
    <>
      <View className={cn(useColumn(), 'gap-2 pb-1 pt-3')}>
        <ButtonRow>
          <Button
            label="Add question"
            icon="plus"
            variant="secondary"
            onPress={() => setTask({ kind: 'edit', index: questions.length })}
          />
          <Button
            label="Import"
            icon="file-upload"
            variant="secondary"
            onPress={() => setTask({ kind: 'import' })}
          />
        </ButtonRow>
        {!!error && <Notice tone="danger">{error}</Notice>}
      </View>
      <FlatList
        tabIndex={0}
        data={questions}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => renderQuestion(item, index)}
        windowSize={7}
        className="flex-1"
        contentContainerClassName={cn(useColumn(), 'gap-2.5 pb-3 pt-2')}
        ListHeaderComponent={header ? <View>{header}</View> : null}
        ListEmptyComponent={
          <EmptyState
            icon="help-box-multiple"
            title="No questions yet"
            hint="Write them one by one, or import a CSV, Excel or GIFT file."
          />
        }
      />
      {task?.kind === 'edit' && (
        <QuestionSheet
          question={questions[task.index]}
          onDone={question => splice(task.index, 1, [question])}
          onClose={close}
        />
      )}
      {task?.kind === 'import' && (
        <QuestionImportSheet
          onAdd={added => {
            splice(questions.length, 0, added);
            showToast(`${countOf(added.length, 'question')} added. Save to keep them.`, 'info');
          }}
          onClose={close}
        />
      )}
      {task?.kind === 'delete' && (
        <ConfirmSheet
          visible
          danger
          title={`Delete question ${task.index + 1}?`}
          message={questions[task.index]?.text}
          confirmLabel="Delete"
          onConfirm={() => splice(task.index, 1, [])}
          onClose={close}
        />
      )}
    </>
  );
}
