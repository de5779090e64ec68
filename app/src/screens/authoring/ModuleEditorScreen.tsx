import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFreshOnce } from '../../hooks/useFreshOnce';
import { useModuleSourceQuery } from '../../services/AuthoringService';
import { ModuleForm } from './ModuleForm';

export default function ModuleEditorScreen({ courseId, id }: { courseId: string; id?: string }): ReactElement {
  const query = useFreshOnce(useModuleSourceQuery(id ? { params: { id } } : skipToken));
  // The form stays if the module is deleted meanwhile, so that what was typed can still be copied.
  return !id || query.currentData ? (
    <ModuleForm courseId={courseId} module={query.currentData} />
  ) : (
    <Screen title="Edit module">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
