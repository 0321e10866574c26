/** The photo picker, document picker and share sheet, as a file chooser and downloads. */
import type { DeviceAdapters } from '../../../src/types/device';
import type { BlobStore } from './BlobStore';

type FileTransferAdapters = Pick<
  DeviceAdapters,
  'documentPicker' | 'photoPicker' | 'sharing'
>;

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export function createFileTransferAdapters(
  blobStore: BlobStore,
): FileTransferAdapters {
  return {
    photoPicker: {
      async pickPhotos(maxCount) {
        const files = await chooseFiles('image/*', maxCount > 1);
        return Promise.all(
          files
            .slice(0, maxCount)
            .map(file => blobStore.writeTemporaryBlob(file, 'jpg')),
        );
      },
    },
    documentPicker: {
      async pickZipFile() {
        const [file] = await chooseFiles('.zip', false);
        return file ? blobStore.writeTemporaryBlob(file, 'zip') : null;
      },
    },
    sharing: {
      async shareContent({ title, text, filePaths }) {
        if (text) {
          downloadBlob(new Blob([text]), `${title}.txt`);
        }
        for (const path of filePaths) {
          downloadBlob(
            blobStore.getBlob(path),
            path.slice(path.lastIndexOf('/') + 1),
          );
        }
        return true;
      },
    },
  };
}
