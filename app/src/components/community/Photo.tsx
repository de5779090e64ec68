import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import { apiUrl } from '../../services/client';

const FRAME = { height: 240, borderRadius: 8, backgroundColor: colors.inset };

export function Photo({ url, label }: { url: string; label: string }): ReactElement {
  return (
    <Image
      source={apiUrl(url)}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      style={FRAME}
    />
  );
}
