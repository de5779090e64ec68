import { DIRECT_VIDEO_SEATS } from '@learning/core/rules/sessions';
import type { ReactElement } from 'react';
import { useVideoStatusQuery } from '../../services/VideoService';
import { Card } from '../Card';
import { Row } from '../Row';

export function VideoStatusCard(): ReactElement | null {
  const status = useVideoStatusQuery().currentData;
  if (!status) {
    return null;
  }
  return (
    <Card title="Video rooms" subtitle={`Up to ${DIRECT_VIDEO_SEATS} seats each`}>
      {status.turnConfigured ? (
        <Row
          icon="video"
          tone="success"
          title="TURN server is set"
          subtitle="Calls between different networks go through it."
        />
      ) : (
        <Row
          icon="video"
          tone="pending"
          title="No TURN server is set"
          subtitle="Calls connect only within one network. Whoever runs the server can set TURN_URLS and TURN_SECRET."
        />
      )}
    </Card>
  );
}
