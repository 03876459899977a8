// Implements the expo-file-system classes on a temporary directory.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT_PATH = path.join(os.tmpdir(), `minuted-test-${process.pid}`);

export function mockResetFileSystem() {
  fs.rmSync(ROOT_PATH, {recursive: true, force: true});
}

export const FileMode = {ReadOnly: 'r', Append: 'a'};

class FileSystemNode {
  constructor(...segments) {
    this.path = path.join(
      ...segments.map(
        segment => segment.path ?? decodeURI(segment.replace(/^file:\/\//, '')),
      ),
    );
  }
  get uri() {
    return `file://${encodeURI(this.path)}`;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, {recursive: true});
  }
}

export class File extends FileSystemNode {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({intermediates = false, overwrite = false} = {}) {
    if (intermediates) {
      fs.mkdirSync(path.dirname(this.path), {recursive: true});
    }
    fs.writeFileSync(this.path, '', {flag: overwrite ? 'w' : 'wx'});
  }
  write(content, {append = false, encoding = 'utf8'} = {}) {
    fs.writeFileSync(this.path, content, {encoding, flag: append ? 'a' : 'w'});
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes: bytes => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  async move(destination) {
    const target =
      destination instanceof File
        ? destination
        : new File(destination, this.name);
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
    this.delete();
    this.path = target.path;
  }
}

export class Directory extends FileSystemNode {
  create({intermediates = false, idempotent = false} = {}) {
    if (!this.exists) {
      fs.mkdirSync(this.path, {recursive: intermediates});
    } else if (!idempotent) {
      throw new Error(`Directory ${this.path} already exists`);
    }
  }
  list() {
    return fs
      .readdirSync(this.path, {withFileTypes: true})
      .map(item => new (item.isFile() ? File : Directory)(this, item.name));
  }
}

function getSystemDirectory(name) {
  const directory = new Directory(ROOT_PATH, name);
  directory.create({intermediates: true, idempotent: true});
  return directory;
}

export const Paths = {
  get cache() {
    return getSystemDirectory('cache');
  },
  get document() {
    return getSystemDirectory('document');
  },
};
