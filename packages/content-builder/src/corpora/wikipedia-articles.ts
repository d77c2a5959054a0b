import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import * as z from 'zod';
import { CORPORA } from './catalogue';
import { CorpusError } from './corpus-error';
import { parseJson, readJsonLines } from './files';

export interface Paragraph {
  /** Its place in the article. The opening is 1. */
  number: number;
  text: string;
}

export interface Article {
  /** As on Wikipedia, so it may end in a bracket that tells namesakes apart. */
  name: string;
  paragraphs: Paragraph[];
  /** The corpus ran the article's sections together, so the subject may change without warning. */
  runsOn: boolean;
  /** The corpus was drawn from much-read or early articles, not at random. */
  prominent: boolean;
}

const questionSetSchema = z.object({
  data: z.array(
    z.object({ title: z.string(), paragraphs: z.array(z.object({ id: z.string(), context: z.string() })) }),
  ),
});
const extractSchema = z.object({ id: z.coerce.number(), title: z.string(), text: z.string() });

/** The archive's test file is left out. */
const CMRC_FILES = ['train.json', 'dev.json', 'trial.json'];

function readCmrc(file: string): Article[] {
  let archive: Record<string, Uint8Array>;
  try {
    archive = unzipSync(readFileSync(file));
  } catch (error) {
    throw new CorpusError(file, 1, String(error));
  }
  return CMRC_FILES.flatMap((name) => {
    if (!archive[name]) throw new CorpusError(file, 1, `the archive has no ${name}`);
    return parseJson(strFromU8(archive[name]), questionSetSchema, `${file}/${name}`).data;
  }).map(({ title, paragraphs }) => ({
    name: title,
    paragraphs: paragraphs.map(({ context }, index) => ({ number: index + 1, text: context })),
    runsOn: true,
    prominent: false,
  }));
}

const readDrcd = (file: string): Article[] =>
  parseJson(readFileSync(file, 'utf8'), questionSetSchema, file).data.map(({ title, paragraphs }) => ({
    name: title.replaceAll('_', ' '),
    // An id is the article's number and the paragraph's: "6491-11".
    paragraphs: paragraphs.map(({ id, context }) => ({ number: Number(id.split('-')[1]), text: context })),
    runsOn: false,
    prominent: true,
  }));

/** Wikipedia numbers its pages as they are made, and the basic subjects came first. */
const LAST_EARLY_PAGE = 10_000;

const readExtract = (file: string): Article[] =>
  readJsonLines(file, extractSchema).map(({ id, title, text }) => ({
    name: title,
    // The first line repeats the title.
    paragraphs: text
      .split(/\n+/)
      .slice(1)
      .map((paragraph, index) => ({ number: index + 1, text: paragraph })),
    runsOn: false,
    prominent: id <= LAST_EARLY_PAGE,
  }));

const READERS = {
  'wikipedia-drcd': readDrcd,
  'wikipedia-extract-1': readExtract,
  'wikipedia-extract-2': readExtract,
  'wikipedia-extract-3': readExtract,
  'wikipedia-cmrc': readCmrc,
};

type WikipediaCorpus = keyof typeof READERS;
export const WIKIPEDIA_CORPORA = Object.keys(READERS) as WikipediaCorpus[];

/** The articles of the corpora that can be had. One whose paragraphs are spread over several files is joined. */
export function readArticles(folderOf: (corpus: WikipediaCorpus) => string | null): Article[] {
  const articles = new Map<string, Article>();
  for (const corpus of WIKIPEDIA_CORPORA) {
    const folder = folderOf(corpus);
    if (!folder) continue;
    const earlier = new Set(articles.keys());
    for (const article of CORPORA[corpus].paths.flatMap((path) => READERS[corpus](join(folder, path)))) {
      // Another corpus has another revision, whose paragraph numbers would clash.
      if (earlier.has(article.name)) continue;
      const paragraphs = [...(articles.get(article.name)?.paragraphs ?? []), ...article.paragraphs];
      articles.set(article.name, { ...article, paragraphs: paragraphs.sort((a, b) => a.number - b.number) });
    }
  }
  return [...articles.values()];
}
