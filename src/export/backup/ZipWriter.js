import {deflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough} from 'fflate';

const DEFLATE_OPTIONS = {level: 3};
const TEXT_CHUNK_LENGTH = 65_536;
const OUTPUT_BUFFER_SIZE = 2 ** 20;

/** Deflates in one call. `Zip` would retain the buffers of a `ZipDeflate` for every small file. */
class SingleChunkDeflate extends ZipPassThrough {
  compression = 8;

  process(chunk, isFinal) {
    this.ondata(null, deflateSync(chunk, DEFLATE_OPTIONS), isFinal);
  }
}

/** Writes a zip archive, one file at a time, to `appendBytes`. */
export class ZipWriter {
  #buffer = new Uint8Array(OUTPUT_BUFFER_SIZE);
  #bufferedLength = 0;
  #outputs = [];
  // fflate catches what its callback throws, so the output is handled outside of it.
  #zip = new Zip((error, chunk) => this.#outputs.push({error, chunk}));
  #appendBytes;

  constructor(appendBytes) {
    this.#appendBytes = appendBytes;
  }

  /** Adds `bytes` without compression. */
  addBytes(path, bytes) {
    this.#pushChunk(this.#addFile(new ZipPassThrough(path)), bytes, true);
  }

  /** Starts a compressed UTF-8 file. Call `close`, which returns its size, before the next one. */
  openText(path) {
    let pendingText = '';
    let file = null;
    return {
      write: text => {
        pendingText += text;
        if (pendingText.length >= TEXT_CHUNK_LENGTH) {
          file ??= this.#addFile(new ZipDeflate(path, DEFLATE_OPTIONS));
          this.#pushChunk(file, strToU8(pendingText), false);
          pendingText = '';
        }
      },
      close: () => {
        file ??= this.#addFile(new SingleChunkDeflate(path));
        this.#pushChunk(file, strToU8(pendingText), true);
        return file.size;
      },
    };
  }

  close() {
    this.#zip.end();
    this.#drainOutputs();
    this.#flushBuffer();
  }

  #addFile(file) {
    this.#zip.add(file);
    this.#drainOutputs();
    return file;
  }

  #pushChunk(file, chunk, isFinal) {
    file.push(chunk, isFinal);
    this.#drainOutputs();
  }

  #drainOutputs() {
    for (const {error, chunk} of this.#outputs.splice(0)) {
      if (error) {
        throw error;
      }
      if (this.#bufferedLength + chunk.length > OUTPUT_BUFFER_SIZE) {
        this.#flushBuffer();
        this.#appendBytes(chunk);
      } else {
        this.#buffer.set(chunk, this.#bufferedLength);
        this.#bufferedLength += chunk.length;
      }
    }
  }

  #flushBuffer() {
    if (this.#bufferedLength > 0) {
      this.#appendBytes(this.#buffer.slice(0, this.#bufferedLength));
      this.#bufferedLength = 0;
    }
  }
}
