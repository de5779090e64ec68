import type { QuestionInput } from '@learning/core/contract/assessments';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { QUESTION_LOOKS } from './looks';

interface Props {
  question: QuestionInput;
  /** Such as "Question 3". */
  place: string;
  /** Shown after each option. */
  optionNotes?: string[];
  className?: string;
  children?: ReactNode;
}

/** A question with its key, as authors see it. */
export function QuestionCard({
  question,
  place,
  optionNotes,
  className,
  children,
}: Props): ReactElement {
  const { type, text, options, correct, explanation } = question;
  return (
    <Card className={`gap-2 ${className ?? ''}`}>
      <Text
        variant="small"
        tone="brand"
        className="font-bold"
      >{`${place} · ${QUESTION_LOOKS[type].name}`}</Text>
      <Text variant="strong">{text}</Text>
      {options.map((option, index) => (
        <View key={index} className="flex-row items-center gap-2">
          {correct.includes(index) ? (
            <Icon name="check-circle" size={18} tone="success" label="Right answer" />
          ) : (
            <Icon name="circle-outline" size={18} tone="hint" />
          )}
          <Text className="flex-1">{option}</Text>
          {optionNotes && <Text variant="caption">{optionNotes[index]}</Text>}
        </View>
      ))}
      {!!explanation && <Text variant="caption">{explanation}</Text>}
      {children}
    </Card>
  );
}
