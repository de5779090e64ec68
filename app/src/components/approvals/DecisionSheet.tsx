import { verdictInput, type Verdict } from '@learning/core/contract/approvals';
import type { Outcome } from '@learning/core/contract/requestViews';
import { RETRY_WAIT } from '@learning/core/rules/nomination';
import { MINUTE, shift } from '@learning/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { useDraft } from '../../hooks/useDraft';
import { useDates, useNow } from '../../hooks/useTime';
import { useDecideManyMutation, useDecideMutation } from '../../services/ApprovalService';
import { FormTextField } from '../FormFields';
import { Notice } from '../Notice';
import { showToast } from '../Toast';
import { FormSheet } from './FormSheet';
import { OutcomeSheet } from './OutcomeSheet';
import { RequestRecap, type RequestAtStep } from './RequestRecap';
import { firstName, stepLabel } from './wording';

export interface Deciding {
  decision: Verdict['decision'];
  requests: RequestAtStep[];
}

interface Props extends Deciding {
  onDecided?: () => void;
  onClose: () => void;
}

const WORDS = {
  approve: { verb: 'Approve', done: 'approved', field: 'Comment (optional)', variant: 'success' },
  reject: { verb: 'Reject', done: 'rejected', field: 'Reason (required)', variant: 'danger' },
} as const;

function afterApproval(only: RequestAtStep | undefined): string {
  if (!only) return 'Each goes to its next step, or becomes active if yours is the last.';
  const next = only.steps[only.step];
  return next
    ? `It goes on to step ${next.order}: ${stepLabel(next)}.`
    : `${firstName(only.learner.name)} can start the course at once.`;
}

export function DecisionSheet({ decision, requests, onDecided, onClose }: Props): ReactElement {
  const [decide] = useDecideMutation();
  const [decideMany] = useDecideManyMutation();
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const retryDay = useDates().fullDate(shift(useNow(MINUTE), RETRY_WAIT));
  const { verb, done, field, variant } = WORDS[decision];
  const only = requests.length === 1 ? requests[0] : undefined;
  const learner = only && firstName(only.learner.name);

  const form = useApiForm(verdictInput, {
    defaultValues: { decision, reason: '' },
    onSubmit: async verdict => {
      if (only) {
        await decide({ params: { id: only.id }, body: { ...verdict, step: only.step } }).unwrap();
        showToast(`${learner}’s nomination ${done}`);
        onClose();
      } else {
        const items = requests.map(({ id, step }) => ({ id, step }));
        setOutcomes((await decideMany({ body: { ...verdict, items } }).unwrap()).items);
      }
      draft.clear();
      onDecided?.();
    },
  });
  const draft = useDraft(`decision/${decision}/${only?.id ?? 'several'}`, form);

  if (outcomes) {
    const names = new Map(requests.map(r => [r.id, `${r.learner.name} · ${r.course.title}`]));
    return (
      <OutcomeSheet
        done={done}
        outcomes={outcomes}
        nameOf={id => names.get(id) ?? ''}
        onClose={onClose}
      />
    );
  }
  const rejecting = decision === 'reject';
  return (
    <FormSheet
      title={only ? `${verb} nomination` : `${verb} ${requests.length} nominations`}
      {...{ form, variant, onClose }}
      submitLabel={verb}
    >
      <RequestRecap requests={requests} />
      <FormTextField
        control={form.control}
        name="reason"
        label={field}
        lines={rejecting ? 4 : 2}
        placeholder={rejecting ? `Tell ${learner ?? 'them'} why, and what to do next` : undefined}
      />
      <Notice>
        {rejecting
          ? `${learner ?? 'Each of them'} will see your reason and can nominate again from ${retryDay}.`
          : afterApproval(only)}
      </Notice>
    </FormSheet>
  );
}
