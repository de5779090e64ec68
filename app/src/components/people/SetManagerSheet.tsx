import type { Person } from '@learning/core/contract/views';
import type { ReactElement } from 'react';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useUpdateUserMutation } from '../../services/PeopleService';
import { OptionSheet } from '../OptionSheet';
import { showError, showToast } from '../Toast';

interface Props {
  person: Person;
  onClose: () => void;
}

export function SetManagerSheet({ person, onClose }: Props): ReactElement {
  const [update] = useUpdateUserMutation();
  return (
    <OptionSheet
      {...usePeopleOptions({ among: 'managers' })}
      title={`Manager of ${person.name}`}
      chosen={[]}
      onClose={onClose}
      onChoose={manager =>
        update({ params: { id: person.id }, body: { managerId: manager?.value } })
          .unwrap()
          .then(() => showToast(`${person.name} now reports to ${manager?.label}`), showError)
      }
    />
  );
}
