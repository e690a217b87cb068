// The origin private file system keeps files across reloads, as the documents directory does.
const urisByPath = new Map<string, string>();

export async function readStoredFile(path: string): Promise<File> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(path);
  return handle.getFile();
}

async function registerUri(path: string): Promise<void> {
  urisByPath.set(path, URL.createObjectURL(await readStoredFile(path)));
}

/** Object URLs do not survive a reload. Await this before rendering the app. */
export async function restoreStoredFiles(): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  for await (const path of directory.keys()) {
    await registerUri(path);
  }
}

export function getStoredFileUri(path: string): string | undefined {
  return urisByPath.get(path);
}

export async function writeStoredFile(path: string, blob: Blob): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(path, { create: true });
  const writable = await handle.createWritable();
  await writable.write(blob);
  await writable.close();
  await registerUri(path);
}

export async function deleteStoredFile(path: string): Promise<void> {
  if (!urisByPath.delete(path)) return;
  const directory = await navigator.storage.getDirectory();
  await directory.removeEntry(path);
}

export async function deleteAllStoredFiles(): Promise<void> {
  await Promise.all([...urisByPath.keys()].map(deleteStoredFile));
}
