import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/screens';
import { useCertificatesInfiniteQuery } from '../../services/CertificateService';

export default function CertificatesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useCertificatesInfiniteQuery({ query: {} });
  return (
    <Screen title="Certificates" subtitle="One for each course you complete" scroll={false}>
      <PagedList
        query={query}
        renderItem={({ id, courseTitle, issuedOn, serial }) => (
          <Card>
            <Row
              icon="certificate"
              tone="pending"
              title={courseTitle}
              subtitle={`${issuedOn} · ${serial}`}
              onPress={() => navigation.navigate('Certificate', { id })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="certificate"
            title="No certificates yet"
            hint="Complete a course and its certificate appears here."
            action={{ label: 'Browse the catalog', onPress: () => navigation.navigate('Catalog') }}
          />
        }
      />
    </Screen>
  );
}
