import { errorCodes, isErrorWithCode, isKnownType, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { deviceError } from '../services/apiError';
import { UNKNOWN_TYPE, withinLimit, type PickedFile, type PickOptions } from '../services/files';

const PHOTO_EDGE = 2048;

/** For a system dialog's `catch`: closing it is an answer, not a failure. */
export function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw deviceError('The file could not be reached. Try another folder.');
}

/** iOS filters by type identifier. Android's providers disagree on types, so it offers every file. */
function typeFilter(extensions: readonly string[] = []): string[] | undefined {
  if (Platform.OS !== 'ios' || extensions.length === 0) return undefined;
  const types = extensions.map(value => isKnownType({ kind: 'extension', value }).UTType);
  return types.every((type): type is string => !!type) ? types : undefined;
}

/** Null when the person cancels. */
export async function pickFile(options: PickOptions = {}): Promise<PickedFile | null> {
  const picked = await pick({ type: typeFilter(options.extensions) }).catch(nullIfCancelled);
  if (!picked) return null;
  const [{ uri, name, type, size }] = picked;
  return withinLimit(
    { uri, name: name ?? 'file', type: type ?? UNKNOWN_TYPE, size: size ?? 0 },
    options,
  );
}

/** Null when the person cancels. */
export async function pickPhoto(
  options: Pick<PickOptions, 'maxBytes'> = {},
): Promise<PickedFile | null> {
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_EDGE,
    maxHeight: PHOTO_EDGE,
    quality: 0.8,
    // An iPhone then hands over a JPEG, not a HEIC.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode)
    throw deviceError('Your photos could not be opened. Check the permission in Settings.');
  const { uri, fileName = 'photo.jpg', type = 'image/jpeg', fileSize = 0 } = assets?.[0] ?? {};
  return uri ? withinLimit({ uri, name: fileName, type, size: fileSize }, options) : null;
}
