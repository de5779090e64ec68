import type { Sending } from '@learning/core/contract/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { PersonTile } from '../../components/video/PersonTile';
import { WhoIsHere } from '../../components/video/WhoIsHere';
import { DEVICE_GUIDANCE } from '../../device/webRtc';
import { useRoom } from '../../hooks/useRoom';
import { useOnline } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { OFFLINE } from '../../services/apiError';
import { useSessionQuery } from '../../services/SessionService';

/** Endings that trying again cannot change. */
const FINAL = ['removed', 'cancelled', 'in_person', 'not_enrolled', 'not_found'];

function missingDevices({ microphone, camera }: Sending): string {
  return [!camera && 'camera', !microphone && 'microphone'].filter(Boolean).join(' or ');
}

export default function RoomScreen({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const session = useSessionQuery({ params: { id: sessionId } }).currentData;
  const { state, toggle, remove, retry } = useRoom(sessionId);
  const header = { title: 'Video room', subtitle: session?.title };
  const retryAction = { label: 'Retry', onPress: retry };

  if (state.phase === 'joining') {
    return (
      <Screen {...header}>
        <Notice>Joining the room. Allow the camera and microphone if you are asked.</Notice>
        <Skeleton count={2} height={200} />
      </Screen>
    );
  }
  if (state.phase === 'ended') {
    const final = FINAL.includes(state.code);
    return (
      <Screen {...header}>
        <EmptyState
          icon={online ? 'video-off' : 'cloud-off-outline'}
          title={online || final ? state.message : OFFLINE.message}
          hint="Your camera and microphone are off."
          action={final ? { label: 'Go back', onPress: navigation.goBack } : retryAction}
        />
      </Screen>
    );
  }

  const { tiles, available } = state;
  const me = tiles.find(tile => tile.own);
  const missing = missingDevices(available);
  const unreachable = tiles.filter(tile => tile.unreachable).map(tile => tile.name);
  return (
    <Screen
      {...header}
      wide
      footer={
        <View className="flex-row items-center justify-center gap-3">
          <IconButton
            icon={me?.microphone ? 'microphone' : 'microphone-off'}
            label={me?.microphone ? 'Mute' : 'Unmute'}
            disabled={!available.microphone}
            onPress={() => toggle('microphone')}
          />
          <IconButton
            icon={me?.camera ? 'video' : 'video-off'}
            label={me?.camera ? 'Turn camera off' : 'Turn camera on'}
            disabled={!available.camera}
            onPress={() => toggle('camera')}
          />
          <Button label="Leave" variant="danger" icon="phone-hangup" onPress={navigation.goBack} />
        </View>
      }
    >
      {(!online || unreachable.length > 0) && (
        <Notice tone="danger" action={retryAction}>
          {online ? `Could not connect to ${unreachable.join(', ')}.` : OFFLINE.message}
        </Notice>
      )}
      {!!missing && (
        <Notice tone="warning" title={`No access to your ${missing}`} action={retryAction}>
          {`You can still watch and listen. ${DEVICE_GUIDANCE}`}
        </Notice>
      )}
      <View className="-m-1 flex-row flex-wrap justify-center">
        {tiles.map(tile => (
          <View
            key={tile.id}
            className={tiles.length > 2 ? 'w-1/2 p-1 lg:w-1/3' : 'w-full p-1 md:w-1/2'}
          >
            <PersonTile tile={tile} />
          </View>
        ))}
      </View>
      <WhoIsHere tiles={tiles} onRemove={remove} />
    </Screen>
  );
}
