import type { Outcome } from '@learning/core/contract/requestViews';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../Button';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface Props {
  /** What happened to those that went through, such as "approved". */
  done: string;
  outcomes: Outcome[];
  nameOf: (id: string) => string;
  onClose: () => void;
}

/** The result for each of several things done at once, refusals first. */
export function OutcomeSheet({ done, outcomes, nameOf, onClose }: Props): ReactElement {
  const passed = outcomes.filter(outcome => outcome.ok);
  return (
    <Sheet
      visible
      scroll={false}
      title={`${passed.length} of ${outcomes.length} ${done}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <FlatList
        tabIndex={0}
        data={[...outcomes.filter(outcome => !outcome.ok), ...passed]}
        contentContainerClassName="gap-3 px-5 py-1"
        renderItem={({ item: { id, ok, message } }) => (
          <Row
            icon={ok ? 'check-circle' : 'alert-circle'}
            tone={ok ? 'success' : 'danger'}
            title={nameOf(id)}
            subtitle={message}
          />
        )}
      />
    </Sheet>
  );
}
