import { LESSON_FILES, type LessonFile, type MediaType } from '@learning/core/contract/modules';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { pickFile } from '../../device/pickFile';
import { toApiError } from '../../services/apiError';
import { useUploadLessonFileMutation } from '../../services/AuthoringService';
import { formatBytes } from '../../services/files';
import { Button } from '../Button';
import { MODULE_LOOKS } from '../courses/looks';
import { Field } from '../Field';
import { Inset } from '../Inset';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const KINDS: Record<MediaType, string> = {
  video: 'MP4 (best as H.264), MOV or WebM',
  pdf: 'A PDF',
  doc: 'Word, Excel, PowerPoint, OpenDocument or RTF',
};

interface Props {
  type: MediaType;
  file: LessonFile | null;
  error?: string;
  onChange: (file: LessonFile) => void;
  onBusy: (uploading: boolean) => void;
}

export function LessonFileField({ type, file, error, onChange, onBusy }: Props): ReactElement {
  const [upload] = useUploadLessonFileMutation();
  const [sending, setSending] = useState<{ name: string; percent: number } | null>(null);
  const [problem, setProblem] = useState<string>();
  const job = useRef<{ abort(): void }>(null);
  useEffect(() => () => job.current?.abort(), []);
  const { icon, tone } = MODULE_LOOKS[type];

  async function choose(): Promise<void> {
    try {
      const picked = await pickFile(LESSON_FILES[type]);
      if (!picked) return;
      const onProgress = (fraction: number): void =>
        setSending({ name: picked.name, percent: Math.round(fraction * 100) });
      onProgress(0);
      onBusy(true);
      setProblem(undefined);
      const request = upload({ query: { type }, file: picked, onProgress });
      job.current = request;
      onChange(await request.unwrap());
    } catch (failure) {
      const { code, message } = toApiError(failure);
      setProblem(code === 'cancelled' ? undefined : message);
    } finally {
      setSending(null);
      onBusy(false);
    }
  }

  return (
    <Field
      label="File"
      error={problem ?? error}
      hint={`${KINDS[type]}, up to ${formatBytes(LESSON_FILES[type].maxBytes)}.`}
    >
      {sending ? (
        <Inset>
          <Row
            icon="upload"
            title={sending.name}
            subtitle={`Uploading · ${sending.percent}%`}
            actions={
              <Button
                variant="link"
                label="Cancel"
                accessibilityLabel="Cancel the upload"
                onPress={() => job.current?.abort()}
              />
            }
          />
          <ProgressBar percent={sending.percent} label="Upload" />
        </Inset>
      ) : file ? (
        <Inset>
          <Row
            icon={icon}
            tone={tone}
            title={file.name}
            subtitle={formatBytes(file.sizeBytes)}
            actions={<Button variant="link" label="Replace" onPress={choose} />}
          />
        </Inset>
      ) : (
        <Button variant="secondary" icon="upload" label="Choose a file" onPress={choose} />
      )}
    </Field>
  );
}
