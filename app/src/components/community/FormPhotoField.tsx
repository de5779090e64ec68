import { imageRoutes } from '@learning/core/contract/images';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { pickPhoto } from '../../device/pickFile';
import { useBoundField, type Binding } from '../../hooks/useBoundField';
import { useUploadImageMutation } from '../../services/CommunityService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Field } from '../Field';
import { Photo } from './Photo';

interface Props<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
  /** The picture that the record has now. */
  savedUrl?: string | null;
  /** The form must not be sent meanwhile, or it would go without the picture. */
  onUploading: (uploading: boolean) => void;
}

/** The value is an uploaded image's id, null once removed, and undefined while untouched. */
export function FormPhotoField<Values extends FieldValues, Output>({
  label,
  savedUrl = null,
  onUploading,
  ...binding
}: Props<Values, Output>): ReactElement {
  const { onChange, error } = useBoundField(binding, null as string | null);
  const [url, setUrl] = useState(savedUrl);
  const [upload] = useUploadImageMutation();

  const choose = async (): Promise<void> => {
    const file = await pickPhoto(imageRoutes.upload.upload);
    if (!file) return;
    onUploading(true);
    const image = await upload({ file })
      .unwrap()
      .finally(() => onUploading(false));
    setUrl(image.url);
    onChange(image.id);
  };
  const remove = (): void => {
    setUrl(null);
    onChange(null);
  };

  return (
    <Field label={label} error={error} hint="Up to 10 MB. Its location is removed.">
      {url && <Photo url={url} label="The chosen photo" />}
      <ButtonRow>
        <Button
          label={url ? 'Change photo' : 'Add photo'}
          icon="image"
          variant="secondary"
          onPress={choose}
        />
        {url && <Button label="Remove photo" variant="softDanger" onPress={remove} />}
      </ButtonRow>
    </Field>
  );
}
