/**
 * Stands in for expo-file-system. It refuses what the native code refuses: a file in a folder that is not there, and
 * creating, opening, moving onto or deleting the wrong thing. As on iOS, reading bytes takes leave to write,
 * which the app's bundle never gives.
 */

/** By URI. */
export const files = new Map<string, Uint8Array>();
const folders = new Set<string>();
export const disk = { isFull: false, opens: 0 };
export const APP_BUNDLE = 'file:///Bundle/My%20App.app/';

export function wipeDisk(): void {
  files.clear();
  folders.clear();
  folders.add(Paths.document.uri).add(Paths.cache.uri);
  Object.assign(disk, { isFull: false, opens: 0 });
}

function insist(condition: boolean, complaint: string): void {
  if (!condition) throw new Error(complaint);
}

type Place = string | { uri: string };

const joined = (places: Place[]) =>
  places.map((place) => (typeof place === 'string' ? place : place.uri).replace(/\/$/, '')).join('/');

export class Directory {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = `${joined(places)}/`;
  }

  get exists(): boolean {
    return folders.has(this.uri);
  }

  list(): File[] {
    insist(this.exists, `${this.uri} does not exist`);
    return [...files.keys()].map((uri) => new File(uri)).filter((file) => file.parentDirectory.uri === this.uri);
  }
}

export class File {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = joined(places);
    insist(this.uri.startsWith('file:///'), `${this.uri} is not an absolute URI`);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, -this.name.length));
  }

  get exists(): boolean {
    return files.has(this.uri);
  }

  get size(): number {
    return this.contents().length;
  }

  async bytes(): Promise<Uint8Array> {
    this.insistWritable();
    return this.contents();
  }

  create({ intermediates = false } = {}): void {
    insist(!this.exists, `${this.uri} already exists`);
    if (intermediates) folders.add(this.parentDirectory.uri);
    insist(this.parentDirectory.exists, `${this.uri} has no folder`);
    files.set(this.uri, new Uint8Array());
  }

  delete(): void {
    this.insistWritable();
    insist(files.delete(this.uri), `${this.uri} does not exist`);
  }

  copy(destination: File): void {
    destination.insistWritable();
    insist(!destination.exists, `${destination.uri} already exists`);
    files.set(destination.uri, this.contents());
  }

  move(destination: File): void {
    this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    this.insistWritable();
    disk.opens++;
    const handle = {
      offset: 0,
      size: this.size,
      writeBytes: (bytes: Uint8Array) => {
        insist(!disk.isFull, 'No space left on device');
        const after = new Uint8Array(Math.max(this.size, handle.offset + bytes.length));
        after.set(this.contents());
        after.set(bytes, handle.offset);
        files.set(this.uri, after);
      },
      close: () => undefined,
    };
    return handle;
  }

  private insistWritable(): void {
    insist(!this.uri.startsWith(APP_BUNDLE), `Missing permission for uri ${this.uri}`);
  }

  private contents(): Uint8Array {
    insist(this.exists, `${this.uri} does not exist`);
    return files.get(this.uri)!;
  }
}

export const Paths = {
  document: new Directory('file:///My%20App/documents'),
  cache: new Directory('file:///My%20App/cache'),
};
