import type { Certificate } from '@learning/core/contract/certificates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** The words of the PDF, as text that a small screen and a screen reader can follow. */
export function CertificateFace({ certificate }: { certificate: Certificate }): ReactElement {
  return (
    <Card className="p-2">
      <View className="items-center gap-3 rounded-xl border-2 border-brand px-5 py-8">
        <IconTile icon="certificate" tone="pending" size={64} />
        <Text variant="label" tone="secondary" className="text-center">
          {certificate.companyName}
        </Text>
        <Text variant="title" level={2} className="text-center">
          Certificate of completion
        </Text>
        <View className="my-2 h-0.5 w-12 bg-pending-chart" />
        <Text variant="display" className="max-w-full text-center">
          {certificate.holderName}
        </Text>
        <Text variant="caption">has completed</Text>
        <Text variant="headline" tone="brand" className="max-w-full text-center">
          {certificate.courseTitle}
        </Text>
        <View className="mt-4 items-center gap-1">
          <Text variant="caption">Issued {certificate.issuedOn}</Text>
          <Text variant="label" selectable>
            Serial {certificate.serial}
          </Text>
        </View>
      </View>
    </Card>
  );
}
