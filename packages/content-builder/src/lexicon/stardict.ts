import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { CorpusError } from '../corpora/corpus-error';

function readGzip(file: string): Buffer {
  try {
    return gunzipSync(readFileSync(file));
  } catch (error) {
    throw new CorpusError(file, 1, String(error));
  }
}

/** The headwords and articles of a StarDict dictionary, given its path without an extension. */
export function* readStarDict(path: string): Generator<[headword: string, article: string]> {
  const articles = readGzip(`${path}.dict.dz`);
  const index = readFileSync(`${path}.idx`);
  for (let start = 0, record = 1; start < index.length; record++) {
    const end = index.indexOf(0, start);
    if (end < 0 || end + 9 > index.length) throw new CorpusError(`${path}.idx`, record, 'the record is cut short');
    const offset = index.readUInt32BE(end + 1);
    yield [index.toString('utf8', start, end), articles.toString('utf8', offset, offset + index.readUInt32BE(end + 5))];
    start = end + 9;
  }
}
