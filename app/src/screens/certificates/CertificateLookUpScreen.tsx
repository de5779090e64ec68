import { certificateRoutes } from '@learning/core/contract/certificates';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CertificateActions } from '../../components/certificates/CertificateActions';
import { CertificateFace } from '../../components/certificates/CertificateFace';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormFields';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useApiForm } from '../../hooks/useApiForm';
import { toApiError } from '../../services/apiError';
import { useCertificateBySerialQuery } from '../../services/CertificateService';

function Finding({ serial }: { serial: string }): ReactElement {
  const query = useCertificateBySerialQuery({ query: { serial } });
  if (query.error && toApiError(query.error).status === 404) {
    return (
      <EmptyState
        icon="magnify"
        title="No certificate has this serial"
        hint="Compare it with the one printed on the certificate."
      />
    );
  }
  return (
    <QueryView query={query}>
      {certificate => (
        <>
          <Notice tone="success">This certificate was issued here.</Notice>
          <CertificateFace certificate={certificate} />
          <CertificateActions certificate={certificate} />
        </>
      )}
    </QueryView>
  );
}

export default function CertificateLookUpScreen(): ReactElement {
  const [serial, setSerial] = useState('');
  const form = useApiForm(certificateRoutes.lookUp.query, {
    defaultValues: { serial: '' },
    onSubmit: async typed => setSerial(typed.serial),
  });
  return (
    <Screen title="Check a certificate">
      <Card className="gap-4">
        <FormTextField
          control={form.control}
          name="serial"
          label="Serial"
          hint="Twelve letters and digits, with or without the dashes."
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
        <Button icon="magnify" label="Look up" onPress={form.submit} />
      </Card>
      {serial !== '' && <Finding serial={serial} />}
    </Screen>
  );
}
