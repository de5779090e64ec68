import { type AttemptQuestion, MAX_ANSWER_LENGTH } from '@learning/core/contract/attempts';
import { toggleOption } from '@learning/core/rules/answers';
import type { Answer } from '@learning/core/rules/scoring';
import { shuffled } from '@learning/core/rules/shuffle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Choice } from '../Choice';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { QUESTION_LOOKS } from './looks';

interface Props {
  question: Pick<AttemptQuestion, 'type' | 'text' | 'options'>;
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
  /** Shuffles the options. */
  seed?: string;
  disabled?: boolean;
}

// The server refuses these, and one pasted by accident would hold back every other answer.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export function QuestionView({ question, answer, onAnswer, seed, disabled }: Props): ReactElement {
  const { type, text, options } = question;
  const chosen = Array.isArray(answer) ? answer : [];
  const indexes = [...options.keys()];
  return (
    <>
      <Card className="rounded-2xl">
        <Pill label={QUESTION_LOOKS[type].hint} icon={QUESTION_LOOKS[type].icon} tone="info" />
        <Text variant="headline" level={2} aria-live="polite" className="leading-7">
          {text}
        </Text>
      </Card>
      {type === 'short' ? (
        <TextField
          label="Your answer"
          lines={6}
          limit={MAX_ANSWER_LENGTH}
          maxLength={MAX_ANSWER_LENGTH}
          value={typeof answer === 'string' ? answer : ''}
          onChange={typed => onAnswer(typed.replace(UNSTORABLE, ''))}
          disabled={disabled}
        />
      ) : (
        <View
          role={type === 'multi' ? 'group' : 'radiogroup'}
          aria-label="Options"
          className="gap-2.5"
        >
          {(seed && type !== 'truefalse' ? shuffled(indexes, seed) : indexes).map(index => (
            <Choice
              key={index}
              kind={type === 'multi' ? 'checkbox' : 'radio'}
              label={options[index] ?? ''}
              checked={chosen.includes(index)}
              disabled={disabled}
              onPress={() => onAnswer(toggleOption(type, chosen, index))}
            />
          ))}
        </View>
      )}
    </>
  );
}
