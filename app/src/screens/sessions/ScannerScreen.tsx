import { placeOf } from '@learning/core/rules/calendarEvent';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { dotted } from '../../components/calendar/itemLooks';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import type { IconName } from '../../components/Icon';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Tone } from '../../config/theme';
import { CAMERA_SETTINGS, type CameraProblem, QrCamera } from '../../device/QrCamera';
import { useOnline } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { OFFLINE, toApiError } from '../../services/apiError';
import { useCheckInMutation, useSessionQuery } from '../../services/SessionService';

interface Outcome {
  title: string;
  hint?: string;
  tone: Tone;
  icon: IconName;
}

const RECORDED: Outcome = {
  title: 'Attendance recorded',
  hint: 'You are checked in.',
  tone: 'success',
  icon: 'check-circle',
};

const REFUSALS: Record<string, Partial<Outcome>> = {
  already_marked: {
    hint: 'You checked in earlier. There is nothing more to do.',
    tone: 'info',
    icon: 'check-all',
  },
  code_expired: {
    hint: 'The code changes every 30 seconds. Scan the one on the screen now.',
    tone: 'pending',
    icon: 'timer-sand-complete',
  },
  offline: {
    hint: 'Checking in needs a connection. Reconnect, then scan the code.',
    tone: 'neutral',
    icon: 'cloud-off-outline',
  },
};

function refusalOf(error: unknown): Outcome {
  const { code, message } = toApiError(error);
  return { title: message, tone: 'danger', icon: 'alert-circle', ...REFUSALS[code] };
}

const CAMERA_PROBLEMS: Record<CameraProblem, { title: string; hint: string }> = {
  denied: { title: 'Camera access is off', hint: CAMERA_SETTINGS.guidance },
  missing: {
    title: 'No camera found',
    hint: 'Use a device with a back camera, or ask a training admin to mark you present.',
  },
  failed: {
    title: 'The camera could not start',
    hint: 'Close other apps that use it, or ask a training admin to mark you present.',
  },
};

function OutcomeCard({ title, hint, tone, icon }: Outcome): ReactElement {
  return (
    <Card className="py-10">
      <View role="alert" className="items-center gap-3">
        <IconTile icon={icon} tone={tone} size={72} />
        <Text variant="headline" className="text-center">
          {title}
        </Text>
        {!!hint && <Text className="text-center">{hint}</Text>}
      </View>
    </Card>
  );
}

function Viewfinder({
  onCode,
  busy,
}: {
  onCode: (payload: string) => void;
  busy: boolean;
}): ReactElement {
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [attempt, setAttempt] = useState(0);
  const retry = (): void => {
    setProblem(null);
    setAttempt(attempt + 1);
  };
  const openSettings = problem === 'denied' && CAMERA_SETTINGS.open;
  return (
    <>
      {problem && (
        <EmptyState
          icon="camera-off"
          {...CAMERA_PROBLEMS[problem]}
          action={
            openSettings
              ? { label: 'Open Settings', onPress: openSettings }
              : { label: 'Try again', onPress: retry }
          }
        />
      )}
      {/* It stays mounted behind a problem, to notice permission given in Settings. */}
      <View
        className={
          problem
            ? 'hidden'
            : 'min-h-[340px] flex-1 items-center justify-center gap-6 overflow-hidden rounded-2xl bg-heading p-4'
        }
      >
        <QrCamera key={attempt} onCode={onCode} onProblem={setProblem} />
        <View className="h-56 w-56 rounded-2xl border-[3px] border-white" />
        <View className="rounded-full bg-heading px-4 py-2">
          <Text tone="white" aria-live="polite" className="text-center">
            {busy ? 'Checking you in…' : 'Point at the code on the screen in the room'}
          </Text>
        </View>
      </View>
    </>
  );
}

export default function ScannerScreen({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const online = useOnline();
  const query = useSessionQuery({ params: { id: sessionId } });
  const [checkIn, { isLoading }] = useCheckInMutation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  // The camera reports a code many times a second, sooner than state could stop it.
  const paused = useRef(false);

  function read(payload: string): void {
    if (!paused.current) {
      paused.current = true;
      checkIn({ body: { sessionId, payload } })
        .unwrap()
        .then(() => RECORDED, refusalOf)
        .then(setOutcome);
    }
  }

  function scanAgain(): void {
    paused.current = false;
    setOutcome(null);
  }

  const done = outcome?.tone === 'success' || outcome?.tone === 'info';
  const shown = outcome ?? (online ? null : refusalOf(OFFLINE));
  return (
    <Screen
      title="Scan attendance"
      footer={
        outcome && (
          <ButtonRow>
            <Button
              label="Scan again"
              variant={done ? 'secondary' : 'primary'}
              onPress={scanAgain}
            />
            {done && <Button label="Done" onPress={navigation.goBack} />}
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>
        {session => (
          <>
            <Card>
              <Row
                icon="map-marker"
                tone="info"
                title={session.title}
                subtitle={dotted(dates.range(session.startAt, session.endAt), placeOf(session))}
              />
            </Card>
            {shown ? <OutcomeCard {...shown} /> : <Viewfinder onCode={read} busy={isLoading} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
