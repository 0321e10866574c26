/**
 * Reads ZIP members by byte range through the central directory. fflate's streaming Unzip
 * is unsuitable: it ends a member at any signature-like bytes and verifies no checksum.
 */
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import {
  assertWithinLimit,
  BackupError,
} from '../../domain/backup/BackupError';
import { BACKUP_LIMITS } from '../../types/backup';
import type { FileSystemAdapter } from '../../types/storage';

export interface ZipMember {
  sizeBytes: number;
  /** Rejects unless the content matches the member's CRC-32. */
  readBytes(): Promise<Uint8Array>;
}

type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

// Signatures, sizes and field offsets follow sections 4.3.7 to 4.3.16 of the ZIP specification.
const LOCAL_HEADER = {
  signature: 0x04034b50,
  size: 30,
  nameLength: 26,
  extraLength: 28,
};
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  crc: 16,
  storedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  memberCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const MAX_COMMENT_LENGTH = 0xffff;
const DEFLATE_METHOD = 8;

function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) {
    throw new BackupError('corrupt', message);
  }
}

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, size: 2 | 4): number {
  assertIntact(
    offset + size <= bytes.length,
    `Record ends before offset ${offset}`,
  );
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset, size);
  return size === 2 ? view.getUint16(0, true) : view.getUint32(0, true);
}

function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  // fflate reports the checksum as a signed integer.
  return stream.crc < 0 ? stream.crc + 2 ** 32 : stream.crc;
}

/** The fixed output buffer keeps a member from inflating past its declared size. */
function inflateMember(bytes: Uint8Array, sizeBytes: number): Uint8Array {
  try {
    return inflateSync(bytes, { out: new Uint8Array(sizeBytes) });
  } catch (error) {
    throw new BackupError('corrupt', `Invalid deflate stream: ${error}`);
  }
}

async function readMember(
  readRange: RangeReader,
  header: Uint8Array,
): Promise<Uint8Array> {
  const storedSize = readInteger(header, CENTRAL_HEADER.storedSize, 4);
  const originalSize = readInteger(header, CENTRAL_HEADER.originalSize, 4);
  assertWithinLimit(
    'memberBytes',
    Math.max(storedSize, originalSize),
    BACKUP_LIMITS.maxMemberBytes,
  );
  const offset = readInteger(header, CENTRAL_HEADER.localHeaderOffset, 4);
  const localHeader = await readRange(offset, LOCAL_HEADER.size);
  const dataOffset =
    offset +
    LOCAL_HEADER.size +
    readInteger(localHeader, LOCAL_HEADER.nameLength, 2) +
    readInteger(localHeader, LOCAL_HEADER.extraLength, 2);
  const data = await readRange(dataOffset, storedSize);
  const method = readInteger(header, CENTRAL_HEADER.method, 2);
  const bytes =
    method === DEFLATE_METHOD ? inflateMember(data, originalSize) : data;
  assertIntact(
    calculateCrc32(bytes) === readInteger(header, CENTRAL_HEADER.crc, 4),
    `CRC-32 mismatch in the member at offset ${offset}`,
  );
  return bytes;
}

async function readEndRecord(
  readRange: RangeReader,
  fileSize: number,
): Promise<Uint8Array> {
  const tailSize = Math.min(fileSize, END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = await readRange(fileSize - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset -= 1) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) {
      return tail.subarray(offset);
    }
  }
  const isTruncatedZip =
    fileSize >= 4 &&
    readInteger(await readRange(0, 4), 0, 4) === LOCAL_HEADER.signature;
  throw new BackupError(
    isTruncatedZip ? 'corrupt' : 'unknownFormat',
    'End of central directory record not found',
  );
}

/** Returns the archive's members by name, without reading their content. */
export async function openZipFile(
  fileSystem: FileSystemAdapter,
  path: string,
): Promise<Map<string, ZipMember>> {
  const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
  assertWithinLimit('archiveBytes', fileSize, BACKUP_LIMITS.maxArchiveBytes);
  const readRange: RangeReader = async (offset, length) => {
    assertIntact(
      offset + length <= fileSize,
      `Range ${offset}+${length} exceeds fileSize ${fileSize}`,
    );
    assertWithinLimit('length', length, BACKUP_LIMITS.maxMemberBytes);
    return length === 0
      ? new Uint8Array()
      : fileSystem.readBytes(path, offset, length);
  };

  const endRecord = await readEndRecord(readRange, fileSize);
  const memberCount = readInteger(endRecord, END_RECORD.memberCount, 2);
  assertWithinLimit('memberCount', memberCount, BACKUP_LIMITS.maxMemberCount);
  let directory = await readRange(
    readInteger(endRecord, END_RECORD.directoryOffset, 4),
    readInteger(endRecord, END_RECORD.directorySize, 4),
  );

  const members = new Map<string, ZipMember>();
  for (let index = 0; index < memberCount; index += 1) {
    const header = directory;
    assertIntact(
      readInteger(header, 0, 4) === CENTRAL_HEADER.signature,
      `Invalid central header at index ${index}`,
    );
    const nameEnd =
      CENTRAL_HEADER.size + readInteger(header, CENTRAL_HEADER.nameLength, 2);
    members.set(
      strFromU8(header.subarray(CENTRAL_HEADER.size, nameEnd), true),
      {
        sizeBytes: readInteger(header, CENTRAL_HEADER.originalSize, 4),
        readBytes: () => readMember(readRange, header),
      },
    );
    directory = header.subarray(
      nameEnd +
        readInteger(header, CENTRAL_HEADER.extraLength, 2) +
        readInteger(header, CENTRAL_HEADER.commentLength, 2),
    );
  }
  return members;
}
