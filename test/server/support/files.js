import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Writes `contentsByName` to a new directory, which is removed when the process exits. */
export function createTemporaryDirectory(contentsByName) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'minuted-'));
  process.once('exit', () => fs.rmSync(directory, {recursive: true}));
  for (const [name, content] of Object.entries(contentsByName)) {
    fs.writeFileSync(path.join(directory, name), content);
  }
  return directory;
}
