import type { ReactElement } from 'react';
import { CertificateActions } from '../../components/certificates/CertificateActions';
import { CertificateFace } from '../../components/certificates/CertificateFace';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCertificateQuery } from '../../services/CertificateService';

export default function CertificateScreen({ id }: { id: string }): ReactElement {
  const query = useCertificateQuery({ params: { id } });
  return (
    <Screen
      title="Certificate"
      footer={query.currentData && <CertificateActions certificate={query.currentData} />}
    >
      <QueryView query={query}>
        {certificate => <CertificateFace certificate={certificate} />}
      </QueryView>
    </Screen>
  );
}
