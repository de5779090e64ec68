import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { countOf } from '../services/wording';
import { discardQueued, flushQueue } from '../store/queue';
import { isWaiting, selectQueue, selectStalledLanes } from '../store/queueSlice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

function summary(online: boolean, waiting: number, refused: number): string {
  if (refused > 0) return `${countOf(refused, 'change')} could not be saved`;
  if (waiting === 0) return 'Offline · showing saved content';
  return `${online ? '' : 'Offline · '}${countOf(waiting, 'change')} waiting to sync`;
}

/** Says what waits in the offline queue. It keeps out of sight while sending goes well. */
export function SyncBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  const stalled = useAppSelector(selectStalledLanes);
  const entries = useAppSelector(selectQueue).filter(entry => entry.label);
  const [detailed, setDetailed] = useState(false);

  const waiting = entries.filter(
    entry => isWaiting(entry) && (!online || stalled.includes(entry.lane)),
  );
  const refused = entries.filter(entry => !isWaiting(entry));
  const listed = [...refused, ...waiting];
  if (detailed && listed.length === 0) setDetailed(false);
  if (online && listed.length === 0) return null;

  const tone = refused.length > 0 ? 'danger' : 'neutral';
  const line = 'min-h-8 flex-row items-center justify-center gap-2 px-4';
  const content = (
    <>
      <Icon
        name={refused.length > 0 ? 'alert-circle' : 'cloud-off-outline'}
        size={16}
        tone={tone}
      />
      <Text variant="caption" tone={tone} className="shrink font-medium">
        {summary(online, waiting.length, refused.length)}
      </Text>
    </>
  );
  const tryNow = async (): Promise<void> => {
    if (!(await dispatch(flushQueue()))) showToast('Still waiting. Nothing is lost.', 'info');
  };

  return (
    <View
      role="status"
      aria-live="polite"
      className={`border-t border-hairline bg-${tone}-tint`}
      style={{ paddingBottom: bottom }}
    >
      {listed.length === 0 ? (
        <View className={line}>{content}</View>
      ) : (
        <Touchable onPress={() => setDetailed(true)} className={`${line} min-h-11`}>
          {content}
          <Icon name="chevron-up" size={18} tone={tone} />
        </Touchable>
      )}
      <Sheet
        visible={detailed}
        title="Changes on this device"
        onClose={() => setDetailed(false)}
        footer={
          refused.length > 0 ? (
            <Button
              label="Dismiss"
              onPress={() => dispatch(discardQueued(entry => !isWaiting(entry)))}
            />
          ) : (
            <Button label="Sync now" icon="sync" onPress={tryNow} />
          )
        }
      >
        {listed.map(({ id, label = '', refusal }) => (
          <Row
            key={id}
            title={label}
            subtitle={refusal ?? 'Saved here, and sent when there is a connection'}
            icon={refusal ? 'alert-circle' : 'cloud-upload'}
            tone={refusal ? 'danger' : 'neutral'}
          />
        ))}
      </Sheet>
    </View>
  );
}
