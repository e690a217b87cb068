import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Host } from './host';
import { SharedObject } from './shared-object';

const OPEN_FLAGS: Record<string, string> = { r: 'r', rw: 'r+', wa: 'a' };

class FileSystemEntry {
  constructor(public uri: string) {}

  get filePath(): string {
    return fileURLToPath(this.uri);
  }
  get exists(): boolean {
    return fs.existsSync(this.filePath);
  }
  validatePath(): void {
    fileURLToPath(this.uri);
  }
  delete(): void {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

class FileSystemDirectory extends FileSystemEntry {
  create(): void {
    fs.mkdirSync(this.filePath, { recursive: true });
  }
}

class FileSystemUploadTask extends SharedObject {
  async start(
    url: string,
    file: FileSystemEntry,
    options: { httpMethod: string; headers: HeadersInit },
  ) {
    const body = fs.readFileSync(file.filePath);
    const response = await fetch(url, {
      method: options.httpMethod,
      headers: options.headers,
      body,
    });
    return { status: response.status, body: await response.text() };
  }
}

/** The native side of expo-file-system, on real files. */
export function createFileSystem({ storageDirectory, galleryVideo, copyBytes }: Host) {
  class FileSystemFile extends FileSystemEntry {
    get size(): number {
      return fs.statSync(this.filePath).size;
    }
    create({ intermediates = false } = {}): void {
      if (intermediates) fs.mkdirSync(path.dirname(this.filePath), { recursive: true });
      fs.writeFileSync(this.filePath, '', { flag: 'wx' });
    }
    write(bytes: Uint8Array): void {
      fs.writeFileSync(this.filePath, bytes);
    }
    text(): Promise<string> {
      return fs.promises.readFile(this.filePath, 'utf8');
    }
    async bytes(): Promise<Uint8Array> {
      return copyBytes(await fs.promises.readFile(this.filePath));
    }
    async move(target: FileSystemEntry): Promise<void> {
      await fs.promises.rename(this.filePath, target.filePath);
      this.uri = target.uri;
    }
    open(mode: string) {
      const descriptor = fs.openSync(this.filePath, OPEN_FLAGS[mode] ?? mode);
      return {
        offset: 0,
        readBytes(length: number): Uint8Array {
          const bytes = new Uint8Array(length);
          const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
          this.offset += byteCount;
          return copyBytes(bytes.subarray(0, byteCount));
        },
        writeBytes(bytes: Uint8Array): void {
          this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
        },
        close: () => fs.closeSync(descriptor),
      };
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask,
    documentDirectory: pathToFileURL(`${storageDirectory}/documents/`).href,
    cacheDirectory: pathToFileURL(`${storageDirectory}/cache/`).href,
    pickFileAsync: () => Promise.resolve({ uri: pathToFileURL(galleryVideo.filePath).href }),
  };
}
