import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { EditorGate } from '../../components/EditorGate';
import { useModuleSourceQuery } from '../../services/AuthoringService';
import { ModuleForm } from './ModuleForm';

export default function ModuleEditorScreen({
  courseId,
  id,
}: {
  courseId: string;
  id?: string;
}): ReactElement {
  const query = useModuleSourceQuery(id ? { params: { id } } : skipToken);
  return id ? (
    <EditorGate title="Edit module" query={query}>
      {opened => <ModuleForm courseId={courseId} module={query.currentData ?? opened} />}
    </EditorGate>
  ) : (
    <ModuleForm courseId={courseId} />
  );
}
