declare module '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm' {
  const address: string;
  export default address;
}
