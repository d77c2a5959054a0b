declare module '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm' {
  const address: string;
  export default address;
}

declare module '@journeyapps/wa-sqlite/src/FacadeVFS.js' {
  /** Turns SQLite's `xOpen`, `xRead` and the rest into calls of `jOpen`, `jRead` and so on, with JavaScript values. */
  export { Base as FacadeVFS } from '@journeyapps/wa-sqlite/src/VFS.js';
}
