import type { RequestList } from '@learning/core/contract/approvals';
import type { ReactElement } from 'react';
import { useRequestCoursesQuery } from '../../services/ApprovalService';
import type { Option } from '../../hooks/useOptions';
import { FilterChip } from '../FilterChip';

interface Props {
  among: RequestList;
  value: Option | null;
  onChange: (course: Option | null) => void;
}

/** Its value carries the title, which the list no longer gives once the course's requests are gone. */
export function CourseFilter({ among, value, onChange }: Props): ReactElement {
  const { data } = useRequestCoursesQuery({ query: { among } });
  const listed = data?.items.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  const options = value && !listed.some(o => o.value === value.value) ? [value, ...listed] : listed;
  return (
    <FilterChip
      label="Course"
      options={options}
      value={value?.value ?? null}
      onChange={id => onChange(options.find(option => option.value === id) ?? null)}
    />
  );
}
