import type { Answer } from '@learning/core/rules/scoring';
import type { ReactElement } from 'react';
import { Inset } from '../Inset';
import { Text } from '../Text';

interface Props {
  label: string;
  answer: Answer | undefined;
  options?: string[];
  tone?: 'neutral' | 'success' | 'danger';
}

export function AnswerInset({
  label,
  answer = '',
  options = [],
  tone = 'neutral',
}: Props): ReactElement {
  const words =
    typeof answer === 'string' ? answer : answer.map(index => options[index]).join('\n');
  return (
    <Inset tone={tone} className="gap-0.5 py-2">
      <Text variant="small" tone={tone === 'neutral' ? 'secondary' : tone} className="font-bold">
        {label}
      </Text>
      <Text>{words || 'No answer'}</Text>
    </Inset>
  );
}
