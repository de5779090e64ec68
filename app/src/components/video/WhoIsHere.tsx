import { type ReactElement, useState } from 'react';
import type { Tile } from '../../services/video/RoomCall';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { dotted } from '../calendar/itemLooks';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { tileName } from './PersonTile';

interface Props {
  tiles: Tile[];
  onRemove: (id: string) => void;
}

export function WhoIsHere({ tiles, onRemove }: Props): ReactElement {
  const [leaving, setLeaving] = useState<Tile>();
  const hosting = tiles.some(tile => tile.own && tile.host);
  return (
    <Card title={`Who is here (${tiles.length})`}>
      {tiles.map(tile => (
        <Row
          key={tile.id}
          leading={<Avatar name={tile.name} />}
          title={tileName(tile)}
          subtitle={dotted(
            tile.host ? 'Host' : null,
            tile.microphone ? 'Microphone on' : 'Muted',
            tile.camera ? null : 'Camera off',
          )}
          actions={
            hosting &&
            !tile.host && (
              <Button
                compact
                variant="softDanger"
                label="Remove"
                accessibilityLabel={`Remove ${tile.name}`}
                onPress={() => setLeaving(tile)}
              />
            )
          }
        />
      ))}
      {leaving && (
        <ConfirmSheet
          visible
          danger
          title={`Remove ${leaving.name}?`}
          message="They cannot join this session again."
          confirmLabel="Remove"
          onConfirm={() => onRemove(leaving.id)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Card>
  );
}
