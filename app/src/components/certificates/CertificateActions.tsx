import type { Certificate } from '@learning/core/contract/certificates';
import type { ReactElement } from 'react';
import { printFile, saveFile, shareFile } from '../../device/files';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { showToast } from '../Toast';

export function CertificateActions({ certificate }: { certificate: Certificate }): ReactElement {
  const pdf = {
    url: certificate.pdfUrl,
    name: `Certificate ${certificate.serial}.pdf`,
    type: 'application/pdf',
  };
  const save = async (): Promise<void> => {
    if (await saveFile(pdf)) showToast('Certificate saved');
  };
  return (
    <>
      <Button icon="download" label="Download PDF" onPress={save} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-variant"
          label="Share"
          onPress={() => shareFile(pdf)}
        />
        <Button variant="secondary" icon="printer" label="Print" onPress={() => printFile(pdf)} />
      </ButtonRow>
    </>
  );
}
