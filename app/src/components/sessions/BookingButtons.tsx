import type { SessionDetail } from '@learning/core/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useBookSeatMutation, useCancelBookingMutation } from '../../services/SessionService';
import { Button, type ButtonVariant } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../Toast';
import { ClashNotice } from './SessionNotices';

export function BookButton({
  session,
  variant,
}: {
  session: SessionDetail;
  variant?: ButtonVariant;
}): ReactElement {
  const [bookSeat] = useBookSeatMutation();
  const [warning, setWarning] = useState(false);
  const full = session.seatsLeft <= 0;

  async function book(): Promise<void> {
    const { status, position } = await bookSeat({ params: { id: session.id } }).unwrap();
    if (status === 'booked') {
      showToast('Your seat is booked');
    } else {
      showToast(`The session is full. You are number ${position} in line.`, 'info');
    }
  }

  return (
    <>
      <Button
        label={full ? 'Join the waitlist' : 'Book a seat'}
        icon={full ? 'timer-sand' : 'seat'}
        variant={variant}
        onPress={session.clashes.length > 0 ? () => setWarning(true) : book}
      />
      <ConfirmSheet
        visible={warning}
        title="You have something else then"
        message={
          full
            ? 'While you hold a booking at the same time, a freed seat goes to the next person. You keep your place.'
            : undefined
        }
        confirmLabel={full ? 'Join anyway' : 'Book anyway'}
        onConfirm={book}
        onClose={() => setWarning(false)}
      >
        <ClashNotice session={session} />
      </ConfirmSheet>
    </>
  );
}

export function GiveUpButton({ session }: { session: SessionDetail }): ReactElement {
  const [cancelBooking] = useCancelBookingMutation();
  const [asking, setAsking] = useState(false);
  const booked = session.booking?.status === 'booked';
  return (
    <>
      <Button
        label={booked ? 'Cancel booking' : 'Leave the waitlist'}
        variant="softDanger"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        danger
        title={booked ? 'Give up your seat?' : 'Leave the waitlist?'}
        message={
          booked
            ? 'If anyone is waiting, it goes to them at once.'
            : 'If you join again, you start at the back.'
        }
        cancelLabel={booked ? 'Keep seat' : 'Stay'}
        confirmLabel={booked ? 'Give up seat' : 'Leave'}
        onConfirm={async () => {
          await cancelBooking({ params: { id: session.id } }).unwrap();
          showToast(booked ? 'Booking cancelled' : 'You left the waitlist');
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
