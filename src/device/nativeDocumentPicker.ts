/** DocumentPickerAdapter over the system's file picker. */
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPickerAdapter } from '../types/device';
import { convertUriToPath } from './fileUri';

/** Android filters by the MIME type that a file's provider reports, which varies for ZIP files. */
const ANDROID_ZIP_TYPES = [
  types.zip,
  'application/x-zip-compressed',
  'application/octet-stream',
];

async function pickZipUri(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({
      type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : [types.zip],
    });
    return uri;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickZipFile() {
    const uri = await pickZipUri();
    if (uri === null) {
      return null;
    }
    // An Android content URI cannot be read by byte range.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'backup.zip' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`copying the picked file failed: ${copy.copyError}`);
    }
    return convertUriToPath(copy.localUri);
  },
};
