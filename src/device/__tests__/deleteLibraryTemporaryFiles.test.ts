import '../../../test/nativeMocks/installNativeMocks';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '../../../test/nativeMocks/fileSystemMock';
import { mockPhone } from '../../../test/nativeMocks/mockPhone';
import { deleteLibraryTemporaryFiles } from '../deleteLibraryTemporaryFiles';

const UUID = '3F0C8F5E-6A1D-4C57-9B0E-2D7A41C9E801';

it.each([
  `${CachesDirectoryPath}/${UUID}.JPEG`,
  `${CachesDirectoryPath}/rn_image_picker_lib_temp_${UUID}.jpg`,
  `${CachesDirectoryPath}/VisionCamera_123.jpg`,
  `${CachesDirectoryPath}/nitro_image_123.jpg`,
  `${TemporaryDirectoryPath}/${UUID}.jpg`,
])('deletes %s', async path => {
  mockPhone.disk.writeFile(path, 'content');
  await deleteLibraryTemporaryFiles();
  expect(await mockPhone.disk.getFileSize(path)).toBeNull();
});

it('keeps an unrelated cache file', async () => {
  const path = `${CachesDirectoryPath}/Cache.db`;
  mockPhone.disk.writeFile(path, 'content');
  await deleteLibraryTemporaryFiles();
  expect(await mockPhone.disk.getFileSize(path)).toBe(7);
});
