// An in-memory stand-in for the part of expo-file-system that the files adapter uses.

export const contentsByUri = new Map<string, Uint8Array>();
export const openHandles = new Set<object>();

export const FileMode = { ReadOnly: 'r' };
export const Paths = {
  cache: { uri: 'file:///var/app/Caches/' },
  document: { uri: 'file:///var/app/Documents/' },
};

export class Directory {
  readonly uri: string;
  readonly exists = true;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}${name}/`;
  }

  create() {}

  delete() {
    for (const uri of contentsByUri.keys()) if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
  }
}

export class File {
  readonly uri: string;

  constructor(parent: string | Directory, name = '') {
    this.uri = typeof parent === 'string' ? parent : parent.uri + name;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri)?.length ?? null;
  }

  create() {
    contentsByUri.set(this.uri, new Uint8Array());
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error('The file does not exist.');
  }

  write(text: string, { append = false } = {}) {
    const previous = append ? [contentsByUri.get(this.uri)!] : [];
    contentsByUri.set(this.uri, Buffer.concat([...previous, Buffer.from(text)]));
  }

  async bytes() {
    return contentsByUri.get(this.uri)!;
  }

  open() {
    if (this.uri.startsWith('content:')) throw new Error('File handle is not supported.');
    let offset = 0;
    const handle = {
      readBytes: (length: number) =>
        contentsByUri.get(this.uri)!.subarray(offset, (offset += length)),
      close: () => openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }
}
