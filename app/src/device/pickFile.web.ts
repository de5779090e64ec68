import { UNKNOWN_TYPE, withinLimit, type PickedFile, type PickOptions } from '../services/files';

async function choose(accept: string, options: PickOptions): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const blob = input.files?.[0];
  if (!blob) return null;
  const { name, type, size } = blob;
  return withinLimit(
    { uri: URL.createObjectURL(blob), name, type: type || UNKNOWN_TYPE, size, blob },
    options,
  );
}

export const pickFile = (options: PickOptions = {}): Promise<PickedFile | null> =>
  choose((options.extensions ?? []).map(extension => `.${extension}`).join(), options);

export const pickPhoto = (
  options: Pick<PickOptions, 'maxBytes'> = {},
): Promise<PickedFile | null> => choose('image/jpeg,image/png,image/webp', options);
