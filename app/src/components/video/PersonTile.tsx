import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StreamView } from '../../device/webRtc';
import type { Tile } from '../../services/video/RoomCall';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const tileName = ({ name, own }: Tile): string => (own ? `${name} (you)` : name);

export function PersonTile({ tile }: { tile: Tile }): ReactElement {
  const { stream, own, camera, microphone, unreachable } = tile;
  return (
    <View
      role="group"
      aria-label={tileName(tile)}
      className="aspect-video w-full overflow-hidden rounded-2xl bg-heading"
    >
      {/* It stays while the camera is off, because it also plays the sound. */}
      {stream && <StreamView stream={stream} own={own} />}
      {(!stream || !camera || unreachable) && (
        <View className="absolute inset-0 items-center justify-center bg-heading">
          <Avatar name={tile.name} size={56} />
        </View>
      )}
      <View className="absolute bottom-2 left-2 max-w-[90%] flex-row items-center gap-1 rounded-full bg-heading px-2.5 py-1">
        {!microphone && <Icon name="microphone-off" size={16} tone="white" label="Muted" />}
        <Text variant="caption" tone="white" numberOfLines={1} className="shrink">
          {tileName(tile)}
        </Text>
      </View>
    </View>
  );
}
