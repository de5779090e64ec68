import type { Sending } from '@learning/core/contract/video';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { type CallState, RoomCall } from '../services/video/RoomCall';
import { useJoinRoomMutation } from '../services/VideoService';

interface Room {
  state: CallState;
  toggle: (device: keyof Sending) => void;
  remove: (id: string) => void;
  retry: () => void;
}

/** Stays in the session's room for as long as the screen is in front. */
export function useRoom(sessionId: string): Room {
  const [join] = useJoinRoomMutation();
  const [state, setState] = useState<CallState>({ phase: 'joining' });
  const call = useRef<RoomCall>(null);
  // Kept across retries, so that reconnecting never unmutes anyone.
  const wanted = useRef<Sending>({ microphone: true, camera: true });

  const enter = useCallback(() => {
    call.current?.leave();
    call.current = new RoomCall(wanted.current, setState);
    call.current.start(() => join({ params: { id: sessionId } }).unwrap());
  }, [join, sessionId]);

  useFocusEffect(
    useCallback(() => {
      enter();
      return () => call.current?.leave();
    }, [enter]),
  );

  return {
    state,
    retry: enter,
    remove: id => call.current?.remove(id),
    toggle: device => {
      wanted.current = { ...wanted.current, [device]: !wanted.current[device] };
      call.current?.setSending(wanted.current);
    },
  };
}
