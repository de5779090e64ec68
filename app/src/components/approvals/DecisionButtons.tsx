import type { Verdict } from '@learning/core/contract/approvals';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface Props {
  /** What a screen reader hears after the verb. */
  subject: string;
  disabled?: boolean;
  onChoose: (decision: Verdict['decision']) => void;
}

export function DecisionButtons({ subject, disabled, onChoose }: Props): ReactElement {
  return (
    <ButtonRow>
      <Button
        label="Reject"
        accessibilityLabel={`Reject ${subject}`}
        icon="close-circle"
        variant="softDanger"
        disabled={disabled}
        onPress={() => onChoose('reject')}
      />
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${subject}`}
        icon="check-circle"
        variant="success"
        disabled={disabled}
        onPress={() => onChoose('approve')}
      />
    </ButtonRow>
  );
}
