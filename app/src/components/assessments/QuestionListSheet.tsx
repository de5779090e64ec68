import type { AttemptQuestion } from '@learning/core/contract/attempts';
import { type Answers, isBlank } from '@learning/core/rules/scoring';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface Props {
  questions: AttemptQuestion[];
  answers: Answers;
  /** Lists only the unanswered ones, as the warning before submitting. */
  onlyBlank: boolean;
  onGoTo: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionListSheet(props: Props): ReactElement {
  const { questions, answers, onlyBlank, onGoTo, onSubmit, onClose } = props;
  const rows = questions.map(({ id, text }, index) => ({
    id,
    text,
    index,
    blank: isBlank(answers[id]),
  }));
  const blanks = rows.filter(row => row.blank);
  const shown = onlyBlank ? blanks : rows;
  return (
    <Sheet
      visible
      scroll={false}
      tall={shown.length > 5}
      title={onlyBlank ? 'Submit with questions unanswered?' : 'All questions'}
      onClose={onClose}
      footer={
        <>
          {blanks.length > 0 && (
            <Notice tone="warning">
              {`${countOf(blanks.length, 'question has', 'questions have')} no answer and will count as wrong.`}
            </Notice>
          )}
          <ButtonRow>
            <Button label="Keep going" variant="secondary" onPress={onClose} />
            <Button label={blanks.length > 0 ? 'Submit anyway' : 'Submit now'} onPress={onSubmit} />
          </ButtonRow>
        </>
      }
    >
      <FlatList
        data={shown}
        contentContainerClassName="gap-1 px-5"
        renderItem={({ item: { text, index, blank } }) => (
          <Row
            title={`${index + 1}. ${text}`}
            onPress={() => onGoTo(index)}
            leading={
              blank ? (
                <Icon name="circle-outline" tone="hint" label="Unanswered" />
              ) : (
                <Icon name="circle-slice-8" tone="brand" label="Answered" />
              )
            }
          />
        )}
      />
    </Sheet>
  );
}
