import { SECOND } from '@learning/core/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { ViewerProps } from '../../types/lessons';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const SKIP_SECONDS = 10;

export interface VideoProps extends ViewerProps {
  /** Seconds played. Playback starts from it and keeps it up to date. */
  position: RefObject<number>;
}

export default function VideoPlayer({
  source: { uri },
  position,
  onError,
}: VideoProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const duration = useRef(Infinity);
  const [source] = useState({ uri, startPosition: Math.floor(position.current * SECOND) });
  const [speed, setSpeed] = useState(1);
  const [playing, setPlaying] = useState(false);
  const focused = useIsFocused();
  useEffect(() => (focused ? undefined : video.current?.pause()), [focused]);

  const skip = (seconds: number): void =>
    video.current?.seek(Math.min(Math.max(0, position.current + seconds), duration.current));

  return (
    <View className="overflow-hidden rounded-2xl bg-card shadow-sm">
      <View className="aspect-video bg-black">
        <Video
          ref={video}
          testID="lesson-video"
          source={source}
          // The player's own controls start and stop it, so this only says how it begins.
          paused
          controls
          rate={speed}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          style={styles.video}
          onLoad={loaded => (duration.current = loaded.duration)}
          onProgress={({ currentTime }) => (position.current = currentTime)}
          onSeek={({ seekTime }) => (position.current = seekTime)}
          onEnd={() => (position.current = 0)}
          onPlaybackStateChanged={({ isPlaying }) => setPlaying(isPlaying)}
          onError={onError}
        />
      </View>
      <View className="flex-row items-center gap-1 p-2">
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={() => (playing ? video.current?.pause() : video.current?.resume())}
        />
        <IconButton
          variant="plain"
          icon="rewind-10"
          label="Back 10 seconds"
          onPress={() => skip(-SKIP_SECONDS)}
        />
        <IconButton
          variant="plain"
          icon="fast-forward-10"
          label="Forward 10 seconds"
          onPress={() => skip(SKIP_SECONDS)}
        />
        <View className="flex-1" />
        <Button
          compact
          variant="soft"
          label={`Speed ${speed}×`}
          onPress={() => setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
