import fc from 'fast-check';
import { blockCache } from './block-cache';

const fileOf = (bytes: Uint8Array) => ({ size: bytes.length, bytes });

function smallCache() {
  const load = jest.fn((file: ReturnType<typeof fileOf>, start: number, end: number) => file.bytes.slice(start, end));
  return { load, cache: blockCache({ blockBytes: 4, mostBlocks: 2, load }) };
}

test('any run of reads gives the bytes of the files, as far as they reach', () => {
  const contents = fc.uint8Array({ maxLength: 40, size: 'max' });
  const reads = fc.array(fc.record({ which: fc.nat(1), offset: fc.nat(44), length: fc.nat(12) }));
  const readsAreTrue = fc.property(fc.tuple(contents, contents), reads, (both, asked) => {
    const [{ cache }, files] = [smallCache(), both.map(fileOf)];
    for (const { which, offset, length } of asked) {
      const target = new Uint8Array(length);
      const count = cache.read(files[which], offset, target);
      expect([...target.subarray(0, count)]).toEqual([...both[which].subarray(offset, offset + length)]);
    }
  });
  fc.assert(readsAreTrue, { seed: 23, numRuns: 300 });
});

test('the block that was used longest ago makes room, and a forgotten file leaves none', () => {
  const [{ cache, load }, file] = [smallCache(), fileOf(new Uint8Array(12))];
  for (const offset of [0, 4, 1, 8, 2, 5]) cache.read(file, offset, new Uint8Array(1));
  cache.forget(file);
  cache.read(file, 5, new Uint8Array(1));
  expect(load.mock.calls.map(([, start]) => start)).toEqual([0, 4, 8, 4, 4]);
});
