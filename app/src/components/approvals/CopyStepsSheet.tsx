import type { Course } from '@learning/core/contract/courses';
import type { Workflow } from '@learning/core/contract/workflows';
import { useState, type ReactElement } from 'react';
import { useLazyWorkflowQuery } from '../../services/ApprovalService';
import { useCourseSearchInfiniteQuery } from '../../services/CourseService';
import { OptionSheet } from '../OptionSheet';
import { showError } from '../Toast';

interface Props {
  onCopy: (source: Workflow) => void;
  onClose: () => void;
}

export function CopyStepsSheet({ onCopy, onClose }: Props): ReactElement {
  const [q, setQ] = useState('');
  const query = useCourseSearchInfiniteQuery({ query: { q } });
  const [fetchWorkflow] = useLazyWorkflowQuery();
  return (
    <OptionSheet<Pick<Course, 'id' | 'title' | 'requiresApproval'>>
      title="Copy steps from"
      chosen={[]}
      remote={{
        query,
        onSearch: setQ,
        toOption: ({ id, title, requiresApproval }) => ({
          value: id,
          label: title,
          description: requiresApproval ? 'Needs approval' : 'No approval',
        }),
      }}
      onChoose={course =>
        course &&
        fetchWorkflow({ params: { id: course.value } })
          .unwrap()
          .then(onCopy, showError)
      }
      onClose={onClose}
    />
  );
}
