import type { ReactElement } from 'react';
import { DocumentList } from '../../components/community/DocumentList';
import { Screen } from '../../components/Screen';

/** Where a notification of a shared document leads. */
export default function DocumentsScreen(): ReactElement {
  return (
    <Screen title="Documents" scroll={false}>
      <DocumentList />
    </Screen>
  );
}
