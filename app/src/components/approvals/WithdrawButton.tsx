import { MAX_NOTE } from '@learning/core/contract/enrollments';
import type { EnrollmentDetail } from '@learning/core/contract/requestViews';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useWithdrawMutation } from '../../services/EnrollmentService';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { TextField } from '../TextField';
import { showToast } from '../Toast';
import { firstName } from './wording';

export function WithdrawButton({ enrollment }: { enrollment: EnrollmentDetail }): ReactElement {
  const { id, status, learner, course } = enrollment;
  const [withdraw] = useWithdrawMutation();
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const own = useUser().id === learner.id;
  const effect =
    status === 'pending_approval'
      ? 'The request is closed.'
      : 'Booked seats are given up. Finished modules and used attempts are kept.';
  return (
    <>
      <Button
        label={own ? 'Withdraw' : `Withdraw ${firstName(learner.name)}`}
        variant="softDanger"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={`Withdraw from ${course.title}?`}
        message={`${effect} ${own ? 'You' : firstName(learner.name)} can nominate again without waiting.`}
        confirmLabel="Withdraw"
        onClose={() => setAsking(false)}
        onConfirm={async () => {
          await withdraw({ params: { id }, body: { reason } }).unwrap();
          showToast('Withdrawn');
        }}
      >
        {!own && (
          <TextField
            label="Reason (optional)"
            lines={2}
            limit={MAX_NOTE}
            value={reason}
            onChange={setReason}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
