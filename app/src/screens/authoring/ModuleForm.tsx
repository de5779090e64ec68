import { type Module, MODULE_TYPES, moduleInput, type ModuleInput } from '@learning/core/contract/modules';
import { useState, type ReactElement } from 'react';
import { LessonFileField } from '../../components/authoring/LessonFileField';
import { LessonTextField } from '../../components/authoring/LessonTextField';
import { SaveFooter } from '../../components/authoring/SaveFooter';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MODULE_LOOKS } from '../../components/courses/looks';
import { Fact } from '../../components/Fact';
import { FormTextField } from '../../components/FormFields';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { RadioField } from '../../components/RadioField';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useBoundField } from '../../hooks/useBoundField';
import { useVersionedEdit } from '../../hooks/useVersionedEdit';
import { useAppNavigation } from '../../navigation/screens';
import { useCreateModuleMutation, useRemoveModuleMutation, useUpdateModuleMutation } from '../../services/AuthoringService';

type Source = Module & { markdown: string };

const TYPES = MODULE_TYPES.map(value => ({ value, label: MODULE_LOOKS[value].label }));

const valuesOf = (module?: Source): ModuleInput => ({
  type: module?.type ?? 'text',
  title: module?.title ?? '',
  markdown: module?.markdown ?? '',
  fileId: module?.file?.id ?? null,
});

export function ModuleForm({ courseId, module }: { courseId: string; module?: Source }): ReactElement {
  const navigation = useAppNavigation();
  const [create] = useCreateModuleMutation();
  const [update] = useUpdateModuleMutation();
  const [remove] = useRemoveModuleMutation();
  const [file, setFile] = useState(module?.file ?? null);
  const [fileType, setFileType] = useState(module?.type);
  const [uploading, setUploading] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const edit = useVersionedEdit(valuesOf(module), module?.version);
  const form = useApiForm(moduleInput, {
    defaultValues: edit.initial,
    async onSubmit(body) {
      await (module ? update({ params: { id: module.id }, body: edit.changesIn(body) }) : create({ params: { id: courseId }, body })).unwrap();
      showToast('Module saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const type = useBoundField({ control, name: 'type' }, 'text' as Module['type']);
  const fileId = useBoundField({ control, name: 'fileId' }, null as string | null);
  const { ref: _ref, ...text } = useBoundField({ control, name: 'markdown' }, '');

  function reload(): void {
    form.reset(valuesOf(module));
    setFile(module?.file ?? null);
    setFileType(module?.type);
  }

  async function deleteModule(id: string): Promise<void> {
    await remove({ params: { id } }).unwrap();
    showToast('Module deleted');
    navigation.goBack();
  }

  return (
    <Screen
      wide
      title={module ? 'Edit module' : 'New module'}
      action={module && <IconButton icon="delete" tone="danger" label="Delete module" onPress={() => setDeleting(true)} />}
      footer={<SaveFooter form={form} edit={edit} label="Save module" disabled={uploading} onReload={reload} />}
    >
      <Card className="gap-4">
        <FormTextField control={control} name="title" label="Title" />
        <RadioField
          inline
          label="Type"
          options={TYPES}
          value={type.value}
          disabled={uploading}
          onChange={chosen => {
            type.onChange(chosen);
            fileId.onChange(chosen === fileType ? (file?.id ?? null) : null);
          }}
        />
        {type.value !== 'text' && (
          <LessonFileField
            key={type.value}
            type={type.value}
            file={fileId.value ? file : null}
            error={fileId.error}
            onBusy={setUploading}
            onChange={uploaded => {
              setFile(uploaded);
              setFileType(type.value);
              fileId.onChange(uploaded.id);
            }}
          />
        )}
        {!!module?.contentUrl && !module.file && !fileId.value && <Fact icon="open-in-new">{`Until you upload a file, this module opens ${module.contentUrl}`}</Fact>}
      </Card>
      <LessonTextField {...text} brief={type.value !== 'text'} label={type.value === 'text' ? 'Lesson text' : 'Notes (optional)'} />
      {module && (
        <ConfirmSheet
          visible={deleting}
          danger
          title="Delete this module?"
          message="Progress is worked out again for everyone taking the course. Anyone who had only this left completes it. Earlier completions and certificates don't change."
          confirmLabel="Delete"
          onConfirm={() => deleteModule(module.id)}
          onClose={() => setDeleting(false)}
        />
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}
