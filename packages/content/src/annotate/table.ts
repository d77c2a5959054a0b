/** Folds one more number into a hash. Words and features are known only by such hashes, so no string is ever built. */
export function mix(hash: number, value: number): number {
  const mixed = Math.imul(hash ^ value, 0x9e3779b1) + 0x7f4a7c15;
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) ^ (hash >>> 13);
}

export function hashOf(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = mix(hash + 1, text.charCodeAt(at));
  return hash;
}

/** A hash table of non-zero 16-bit values that is used as it lies in the file. It must keep an empty cell. */
export interface Table {
  checks: Int32Array;
  values: Int16Array;
}

/** `key` says where to start looking, and `check` tells the cell from its neighbours. */
function cellOf({ checks, values }: Table, key: number, check: number): number {
  let cell = (key >>> 1) % checks.length;
  // An empty cell's check is 0 too, so its value seldom has to be fetched.
  while (checks[cell] !== check && (checks[cell] !== 0 || values[cell] !== 0)) {
    if (++cell === checks.length) cell = 0;
  }
  return cell;
}

/** 0 for what the table lacks. */
export const valueIn = (table: Table, key: number, check: number): number => table.values[cellOf(table, key, check)];

export function store(table: Table, key: number, check: number, value: number): void {
  const cell = cellOf(table, key, check);
  table.checks[cell] = check;
  table.values[cell] = value;
}
