// Reads zip members by random access, through the central directory. fflate's own readers need
// the whole archive in memory, or end a member at any bytes that resemble a signature, and
// neither verifies checksums. A `file` is `{size, readBytes(offset, length)}`.
import {Inflate, strFromU8, ZipPassThrough} from 'fflate';
import {createDamageError, FileError} from './FileError';

const LOCAL_HEADER = {signature: 0x04034b50, size: 30};
const DIRECTORY_HEADER = {signature: 0x02014b50, size: 46};
const END_RECORD = {signature: 0x06054b50, size: 22};
const ZIP64_END_RECORD = {signature: 0x06064b50, size: 56};
const ZIP64_LOCATOR = {signature: 0x07064b50, size: 20};
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_TAIL_SIZE = ZIP64_LOCATOR.size + END_RECORD.size + 0xffff;
const MAX_DIRECTORY_SIZE = 200e6;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const READ_SIZE = 2 ** 20;
// Deflate expands up to 1,032 times, so a small input slice bounds the output of one step.
const INFLATE_SLICE_SIZE = 16_384;

/** Reads a little-endian unsigned integer; NaN if it extends past `bytes`. */
function readInteger(bytes, offset, size) {
  let value = 0;
  for (let index = offset + size - 1; index >= offset; index--) {
    value = value * 256 + bytes[index];
  }
  return value;
}

const hasRecord = (bytes, offset, {signature, size}) =>
  readInteger(bytes, offset, 4) === signature && offset + size <= bytes.length;

const createStructureError = () =>
  createDamageError('it is incomplete, or its list of contents is unreadable');

function readRange(file, offset, length) {
  if (!(offset + length <= file.size)) {
    throw createStructureError();
  }
  return file.readBytes(offset, length);
}

async function readRecord(file, offset, record) {
  const bytes = await readRange(file, offset, record.size);
  if (!hasRecord(bytes, 0, record)) {
    throw createStructureError();
  }
  return bytes;
}

export async function hasZipSignature(file) {
  const bytes = await file.readBytes(0, Math.min(4, file.size));
  return readInteger(bytes, 0, 4) === LOCAL_HEADER.signature;
}

async function locateDirectory(file) {
  const tailSize = Math.min(file.size, MAX_TAIL_SIZE);
  const tail = await readRange(file, file.size - tailSize, tailSize);
  let endIndex = tailSize - END_RECORD.size;
  while (!hasRecord(tail, endIndex, END_RECORD)) {
    if (--endIndex < 0) {
      throw createStructureError();
    }
  }
  const locatorIndex = endIndex - ZIP64_LOCATOR.size;
  if (!hasRecord(tail, locatorIndex, ZIP64_LOCATOR)) {
    return {
      size: readInteger(tail, endIndex + 12, 4),
      offset: readInteger(tail, endIndex + 16, 4),
    };
  }
  const recordOffset = readInteger(tail, locatorIndex + 8, 8);
  const record = await readRecord(file, recordOffset, ZIP64_END_RECORD);
  return {size: readInteger(record, 40, 8), offset: readInteger(record, 48, 8)};
}

function applyZip64Fields(member, extra) {
  let index = 0;
  while (
    index < extra.length &&
    readInteger(extra, index, 2) !== ZIP64_EXTRA_ID
  ) {
    index += 4 + readInteger(extra, index + 2, 2);
  }
  ['size', 'compressedSize', 'headerOffset']
    .filter(field => member[field] === ZIP64_PLACEHOLDER)
    .forEach((field, fieldIndex) => {
      member[field] = readInteger(extra, index + 4 + 8 * fieldIndex, 8);
    });
}

/** Resolves to a map from each path in the archive to its member, which has the expanded `size`. */
export async function readZipDirectory(file) {
  const {offset, size} = await locateDirectory(file);
  if (size > MAX_DIRECTORY_SIZE) {
    throw createStructureError();
  }
  const bytes = await readRange(file, offset, size);
  const members = new Map();
  let index = 0;
  const readField = (fieldOffset, fieldSize) =>
    readInteger(bytes, index + fieldOffset, fieldSize);
  while (index < size) {
    if (!hasRecord(bytes, index, DIRECTORY_HEADER)) {
      throw createStructureError();
    }
    const pathStart = index + DIRECTORY_HEADER.size;
    const extraStart = pathStart + readField(28, 2);
    const extraEnd = extraStart + readField(30, 2);
    const member = {
      path: strFromU8(bytes.subarray(pathStart, extraStart)).replaceAll(
        '\\',
        '/',
      ),
      isEncrypted: readField(8, 2) % 2 === 1,
      method: readField(10, 2),
      checksum: readField(16, 4),
      compressedSize: readField(20, 4),
      size: readField(24, 4),
      headerOffset: readField(42, 4),
    };
    applyZip64Fields(member, bytes.subarray(extraStart, extraEnd));
    members.set(member.path, member);
    index = extraEnd + readField(32, 2);
  }
  return members;
}

/**
 * Passes the content of `member` to the asynchronous `onChunk`, in order. Rejects as soon as the
 * content exceeds its declared size, and at the end if its checksum is wrong.
 */
export async function readZipMember(file, member, onChunk) {
  const {path, method, compressedSize, headerOffset} = member;
  if (member.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(method)) {
    throw new FileError(
      'This zip file has a password or an unusual compression method. Use the file as Minuted saved it.',
    );
  }
  const header = await readRecord(file, headerOffset, LOCAL_HEADER);
  const dataOffset =
    headerOffset +
    LOCAL_HEADER.size +
    readInteger(header, 26, 2) +
    readInteger(header, 28, 2);
  const createContentError = () => createDamageError(`${path} is corrupted`);
  // A pass-through stream is fflate's public way to compute a size and a CRC-32.
  const digest = Object.assign(new ZipPassThrough(path), {ondata() {}});
  const chunks = [];
  const inflater =
    method === DEFLATE_METHOD && new Inflate(chunk => chunks.push(chunk));
  const sliceSize = inflater ? INFLATE_SLICE_SIZE : READ_SIZE;

  for (let offset = 0; offset < compressedSize; offset += READ_SIZE) {
    const length = Math.min(READ_SIZE, compressedSize - offset);
    const bytes = await readRange(file, dataOffset + offset, length);
    for (let index = 0; index < length; index += sliceSize) {
      try {
        (inflater || chunks).push(bytes.subarray(index, index + sliceSize));
      } catch {
        throw createContentError();
      }
      for (const chunk of chunks.splice(0)) {
        digest.push(chunk);
        if (!(digest.size <= member.size)) {
          throw createContentError();
        }
        await onChunk(chunk);
      }
    }
  }
  digest.push(new Uint8Array(), true);
  if (
    digest.size !== member.size ||
    Uint32Array.of(digest.crc)[0] !== member.checksum
  ) {
    throw createContentError();
  }
}
