import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { BACKUP_LIMITS } from '../../../types/backup';
import { launchDevice, launchSourceDevice } from './backupDevices';

function editMembers(
  archive: Uint8Array,
  applyEdit: (members: Unzipped) => unknown,
) {
  const members = unzipSync(archive);
  applyEdit(members);
  return zipSync(members, { level: 0 });
}

function findMemberName(members: Unzipped, prefix: string) {
  return Object.keys(members).findLast(name => name.startsWith(prefix)) ?? '';
}

function replaceMemberText(
  archive: Uint8Array,
  prefix: string,
  pattern: string | RegExp,
  replacement: string,
) {
  return editMembers(archive, members => {
    const name = findMemberName(members, prefix);
    members[name] = strToU8(
      strFromU8(members[name]).replace(pattern, replacement),
    );
  });
}

function addMember(archive: Uint8Array, name: string) {
  return editMembers(archive, members => (members[name] = strToU8('content')));
}

function removeMember(archive: Uint8Array, prefix: string) {
  return editMembers(
    archive,
    members => delete members[findMemberName(members, prefix)],
  );
}

function setLastMemberSize(archive: Uint8Array, sizeBytes: number) {
  const bytes = Buffer.from(archive);
  const originalSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(sizeBytes, originalSizeOffset);
  return bytes;
}

describe.each<[string, string, (archive: Uint8Array) => Uint8Array]>([
  ['no content', 'unknownFormat', () => new Uint8Array()],
  [
    'plain text',
    'unknownFormat',
    () => strToU8('This is not an archive, only a line of text.'),
  ],
  [
    'no manifest',
    'unknownFormat',
    archive => removeMember(archive, 'manifest'),
  ],
  ['a truncated end', 'corrupt', archive => archive.slice(0, -30)],
  [
    'a changed byte in the last photo',
    'corrupt',
    archive =>
      strToU8(strFromU8(archive, true).replace('photo-d', 'photo-x'), true),
  ],
  ['a missing photo', 'corrupt', archive => removeMember(archive, 'photos/')],
  ['missing entries', 'corrupt', archive => removeMember(archive, 'entries/')],
  [
    'a photo name that traverses directories',
    'corrupt',
    archive =>
      replaceMemberText(archive, 'entries/', /[\w-]+\.jpg/, '../../a.jpg'),
  ],
  [
    'a newer version',
    'unsupportedVersion',
    archive =>
      replaceMemberText(archive, 'manifest', '"version": 1', '"version": 2'),
  ],
  [
    'a parent directory path',
    'unsafePath',
    archive => addMember(archive, 'photos/../../a.jpg'),
  ],
  [
    'a backslash parent directory path',
    'unsafePath',
    archive => addMember(archive, '..\\a.jpg'),
  ],
  ['an absolute path', 'unsafePath', archive => addMember(archive, '/a.jpg')],
  [
    'an oversized member',
    'limitExceeded',
    archive => setLastMemberSize(archive, BACKUP_LIMITS.maxMemberBytes + 1),
  ],
  [
    'an oversized extracted total',
    'limitExceeded',
    archive =>
      setLastMemberSize(
        addMember(archive, 'extra'),
        BACKUP_LIMITS.maxArchiveBytes,
      ),
  ],
])('an archive with %s', (_description, code, corruptArchive) => {
  async function restoreInvalidArchive() {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    const error = await target
      .restoreArchive(corruptArchive(archive))
      .catch(reason => reason);
    return { target, error };
  }

  it(`is rejected as ${code}`, async () => {
    const { error } = await restoreInvalidArchive();
    expect(error).toMatchObject({ code });
  });

  it('changes nothing', async () => {
    const { target } = await restoreInvalidArchive();
    expect(target.listStoredData()).toEqual([]);
  });
});
