import {
  ASSIGNMENT_EFFECTS,
  type AssignmentEffect,
  type AssignmentInput,
} from '@learning/core/contract/enrollments';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { useAssigneesInfiniteQuery } from '../../services/EnrollmentService';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { CountStrip } from '../CountStrip';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { PagedList } from '../PagedList';
import { Pill, type PillProps } from '../Pill';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { StepIndicator } from '../StepIndicator';
import { counted } from './wording';

export const ASSIGNMENT_STAGES = ['Choose', 'Preview'];

const EFFECTS: Record<AssignmentEffect, PillProps> = {
  enrolled: { label: 'New', tone: 'success' },
  admitted: { label: 'Skips approval', tone: 'info' },
  updated: { label: 'Now assigned', tone: 'accent' },
  nominated: { label: 'You: nominated', tone: 'pending' },
  unchanged: { label: 'No change', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'neutral' },
};

interface Props {
  courseId: string;
  courseTitle?: string;
  audience: AssignmentInput;
  onBack: () => void;
  onAssign: () => Promise<void>;
}

export function AssignmentPreview({
  courseId,
  courseTitle,
  audience,
  onBack,
  onAssign,
}: Props): ReactElement {
  const [q, setQ] = useState('');
  const dates = useDates();
  const query = useAssigneesInfiniteQuery({
    params: { id: courseId },
    query: { q },
    body: audience,
  });
  const totals = query.data?.pages[0];
  const affected = totals?.affected ?? 0;
  const due = audience.dueAt ? ` Due: ${dates.dayAndTime(audience.dueAt)}.` : '';
  return (
    <Screen
      title="Assign course"
      subtitle={courseTitle}
      scroll={false}
      onLeave={onBack}
      footer={
        <ButtonRow>
          <Button label="Change" variant="secondary" onPress={onBack} />
          <Button
            label={`Assign to ${affected.toLocaleString('en')}`}
            disabled={affected === 0}
            onPress={onAssign}
          />
        </ButtonRow>
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <StepIndicator steps={ASSIGNMENT_STAGES} current={1} />
            {totals && (
              <>
                <CountStrip
                  counts={ASSIGNMENT_EFFECTS.filter(effect => totals.counts[effect] > 0).map(
                    effect => ({
                      ...EFFECTS[effect],
                      value: totals.counts[effect].toLocaleString('en'),
                    }),
                  )}
                />
                <Notice>
                  {affected > 0
                    ? `${counted(affected - totals.counts.nominated, 'person', 'people')} will be notified.${due}`
                    : 'This would change nothing.'}
                </Notice>
              </>
            )}
            <SearchField label="Search these people" value={q} onChange={setQ} />
          </>
        }
        renderItem={({ name, jobRole, department, effect }) => (
          <Card className="py-2">
            <Row
              leading={<Avatar name={name} />}
              title={name}
              subtitle={`${jobRole} · ${department}`}
              trailing={<Pill {...EFFECTS[effect]} />}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-search"
            title="Nobody matches"
            hint="Change the search, or who you chose."
          />
        }
      />
    </Screen>
  );
}
