/**
 * Reads the result of `SELECT hex(column)`. Never select a BLOB itself: on the web, expo-sqlite hands it over as a view
 * of its whole memory, so each such query copies every open database out of the worker.
 */
export function bytesOfHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index++) bytes[index] = parseInt(hex.slice(2 * index, 2 * index + 2), 16);
  return bytes;
}
