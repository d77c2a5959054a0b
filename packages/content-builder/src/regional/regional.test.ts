import { ANNOTATOR_PART } from '@mandarin/content/annotate';
import { entriesSpelled, fromEntryRecord, openDictionary, type EntryRecord } from '@mandarin/content/dictionary';
import { flashcardFor } from '@mandarin/content/flashcards';
import { localReadingIn, readingWithin, sideReadings, taiwanReading, taiwanReadings } from '@mandarin/content/regional';
import { search } from '@mandarin/content/search';
import { bundledStyle, loadVoice, planSpeech } from '@mandarin/content/speech';
import { wordDetails } from '@mandarin/content/usage';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createAnnotator } from '../text/annotator';
import { openBuiltPack } from '../open-pack';
import { answerRead } from '../query/read';
import { BadLine, readWritten } from '../written/lines';
import { readRegionalData } from './regional-data';
import { PAIRS_FOLDER, parsePairLine } from './written-pairs';

const pack = await openBuiltPack();
const readings = await taiwanReadings(pack);

const rowsFor = async (text, region) => (await search(pack, text, { region })).groups.flatMap(({ rows }) => rows);
const wordsFor = async (text, region) => (await rowsFor(text, region)).map((row) => row.entry?.traditional);
const entryOf = async (spelling) => (await entriesSpelled(pack, spelling))[0];

describe('readings', () => {
  test.each([
    ['垃圾', 'la1 ji1', 'le4 se4'],
    ['星期三', 'xing1 qi1 san1', 'xing1 qi2 san1'],
    ['法國人', 'Fa3 guo2 ren2', 'Fa4 guo2 ren2'],
    ['危险', 'wei1 xian3', 'wei2 xian3'],
    ['微軟', 'Wei1 ruan3', 'Wei2 ruan3'],
    ['品質', 'pin3 zhi4', 'pin3 zhi2'],
    ['头发', 'tou2 fa5', 'tou2 fa3'],
    ['白俄罗斯', 'Bai2 e2 luo2 si1', 'Bai2 e4 luo2 si1'],
    ['3D档案，危险！', '3 D dang4 an4 , wei1 xian3', '3 D dang3 an4 , wei2 xian3'],
  ])('%s, %s, is %s in Taiwan', (text, pinyin, expected) => {
    expect(taiwanReading(readings, text, pinyin)).toBe(expected);
  });

  test.each([
    ['办法', 'ban4 fa3'],
    ['法家', 'Fa3 jia1'],
    ['发现', 'fa1 xian4'],
    ['玩具', 'wan2 ju4'],
    ['弯曲', 'wan1 qu1'],
    ['和平', 'he2 ping2'],
    ['胜利', 'sheng4 li4'],
  ])('a reading of another sense or form stays out of %s', (text, pinyin) => {
    expect(taiwanReading(readings, text, pinyin)).toBe(pinyin);
  });

  test('a reading keeps its syllables and capitals, whatever the text', () => {
    const words = [
      ['星期', 'xing1 qi1'],
      ['法國', 'Fa3 guo2'],
      ['法', 'fa3'],
      ['T恤', 'T xu4'],
      ['，', ','],
      ['期', ''],
    ];
    const holds = fc.property(fc.array(fc.constantFrom(...words)), (some) => {
      const pinyin = some.map(([, syllables]) => syllables).join(' ');
      const shapeOf = (reading) => reading.replace(/[a-z]*\d/g, '#').replace(/[A-Z]/g, 'A');
      expect(shapeOf(taiwanReading(readings, some.map(([text]) => text).join(''), pinyin))).toBe(shapeOf(pinyin));
    });
    fc.assert(holds, { seed: 1 });
  });

  test.each([
    ['垃圾', 'la1 ji1', 'mainland', [{ kind: 'taiwan', pinyin: 'le4 se4' }]],
    ['垃圾', 'la1 ji1', 'taiwan', [{ kind: 'mainland', pinyin: 'la1 ji1' }]],
    ['和', 'he2', 'taiwan', [{ kind: 'also', pinyin: 'han4' }]],
    ['法國', 'Fa3 guo2', 'taiwan', [{ kind: 'shared', pinyin: 'Fa3 guo2' }]],
    ['和平', 'he2 ping2', 'taiwan', []],
  ])('the entry of %s %s names the other readings with %s usage', (text, pinyin, region, expected) => {
    expect(sideReadings(readings, text, pinyin, region)).toEqual(expected);
  });

  test('a text is read Taiwan’s way, and its words keep their ids', async () => {
    const [mainland, taiwan] = await Promise.all(
      ['mainland', 'taiwan'].map((region) => answerRead(pack, '垃圾很危險', region)),
    );
    expect(taiwan.tokens.map(({ pinyin }) => pinyin)).toEqual(['le4 se4', 'hen3', 'wei2 xian3']);
    expect(taiwan.tokens.map(({ entryId }) => entryId)).toEqual(mainland.tokens.map(({ entryId }) => entryId));
  });

  test('a tapped character is read as in its word', async () => {
    const localReading = await localReadingIn(pack, 'taiwan');
    const character = { simplified: '法', pinyin: 'fa3' };
    expect(readingWithin(localReading, character, await entryOf('法国'))).toBe('fa4');
    expect(readingWithin(localReading, character, await entryOf('办法'))).toBe('fa3');
    expect(readingWithin(localReading, { simplified: '期', pinyin: 'qi1' })).toBe('qi2');
  });

  test.skipIf(pack.manifest.levelsEstimated)(
    'a listening card tells its answer from what sounds the same in Taiwan',
    async () => {
      const cueIn = async (region) =>
        (await flashcardFor(pack, { subjectId: '血', shows: 'sound', region }, 'traditional')).prompt.cue;
      // There 血 is xiě, like 寫.
      expect(await cueIn('mainland')).toBeNull();
      expect((await cueIn('taiwan')).word).toContain('＿');
    },
  );

  test.skipIf(!pack.has('voice-1'))(
    'the bundled voice can say every everyday word that Taiwan reads otherwise',
    async () => {
      const [{ database }, voice] = await Promise.all([
        openDictionary(pack),
        loadVoice(pack, bundledStyle(pack.manifest)),
      ]);
      const words = await database.all<EntryRecord>('SELECT * FROM entry WHERE rank <= 16000');
      const unsaid = words.filter(({ simplified, pinyin }) => {
        const local = taiwanReading(readings, simplified, pinyin);
        return local !== pinyin && !planSpeech([{ simplified, pinyin: local }], voice);
      });
      expect(unsaid.map(({ simplified }) => simplified)).toEqual([]);
    },
  );

  test.each([
    ['lese', '垃圾'],
    ['ㄌㄜˋㄙㄜˋ', '垃圾'],
    ['lesedai', '垃圾袋'],
    ['xīngqí', '星期'],
    ['ㄒㄧㄥ ㄑㄧˊ', '星期'],
    ['fa4guo2', '法國'],
    ['zhan4shi2', '暫時'],
    ['han4', '和'],
  ])('%s finds %s', async (text, word) => {
    expect((await wordsFor(text, 'taiwan'))[0]).toBe(word);
    expect(await wordsFor(text, 'mainland')).toContain(word);
  });
});

describe('words', () => {
  test.each([
    ['taxi', '出租車', '計程車'],
    ['potatoes', '土豆', '馬鈴薯'],
    ['software', '軟件', '軟體'],
    ['softwa', '軟件', '軟體'],
    ['sofware', '軟件', '軟體'],
    ['to print', '打印', '列印'],
    ['how do you say pineapple', '菠蘿', '鳳梨'],
    ['New Zealand', '新西蘭', '紐西蘭'],
    ['Nairobi', '內羅畢', '奈洛比'],
    ['power bank', '充電寶', '行動電源'],
  ])('"%s" is first %s, or %s with Taiwan usage', async (text, mainland, taiwan) => {
    expect((await wordsFor(text, 'mainland'))[0]).toBe(mainland);
    expect((await wordsFor(text, 'taiwan'))[0]).toBe(taiwan);
  });

  test('Taiwan’s word for a lesser sense leads that sense only', async () => {
    const words = await wordsFor('mouse', 'taiwan');
    expect(words[0]).toBe('老鼠');
    expect(words[words.indexOf('鼠標') - 1]).toBe('滑鼠');
    expect((await wordsFor('mouse (computer)', 'taiwan'))[0]).toBe('滑鼠');
    expect(await wordsFor('peanut', 'taiwan')).not.toContain('馬鈴薯');
    expect((await wordsFor('procedure', 'taiwan'))[0]).not.toBe('程式');
  });

  test('no written pair’s English is answered first with a word of the other side alone', async () => {
    const names = readWritten(PAIRS_FOLDER, parsePairLine, () => {}).map(({ english }) => english[0]);
    const misses = [];
    for (const { text } of names.filter(({ isSecondary }) => !isSecondary)) {
      for (const region of ['mainland', 'taiwan']) {
        const { groups } = await search(pack, text, { region, sentenceLevels: [] });
        const entry = groups.find(({ kind }) => kind === 'english')?.rows[0].entry;
        if ((entry?.regional?.side ?? region) !== region) misses.push(`${text} ${region} ${entry.simplified}`);
      }
    }
    expect(misses).toEqual([]);
  }, 120_000);

  test.each([
    ['软件', 'mainland', '軟體'],
    ['計程車', 'taiwan', '出租車'],
    ['行動電源', 'taiwan', '充電寶'],
    ['程序', null, '程式'],
  ])('%s is marked as %s, and leads to %s', async (word, side, other) => {
    const { entry, usage } = await wordDetails(pack, (await entryOf(word)).id);
    expect(entry.regional.side).toBe(side);
    expect(usage.counterparts[0].entries[0].traditional).toBe(other);
  });

  test('CC-CEDICT’s tag marks a word only if it holds for every sense', async () => {
    expect((await entryOf('小黃')).regional.side).toBe('taiwan');
    expect((await entryOf('套房')).regional).toBeUndefined();
  });

  test.each([
    ['土豆', /potato/, /peanut/],
    ['窩心', /upset/, /touched/],
    ['出租車', /taxi/, /rental/],
  ])('%s has a warning', async (word, mainland, taiwan) => {
    const { meanings } = (await entryOf(word)).regional;
    expect(meanings).toEqual({ mainland: expect.stringMatching(mainland), taiwan: expect.stringMatching(taiwan) });
  });
});

describe('the written lists', () => {
  // Without Wiktionary, a few of the words that they name are no entries.
  test.skipIf(pack.manifest.levelsEstimated)(
    'have no bad line',
    async () => {
      const { database } = await openDictionary(pack);
      const records = await database.all<EntryRecord>('SELECT * FROM entry ORDER BY frequency DESC');
      const entries = records.map(fromEntryRecord);
      const problems = [];
      readRegionalData(entries, createAnnotator(entries, await pack.bytes(ANNOTATOR_PART)), (line) =>
        problems.push(line),
      );
      expect(problems).toEqual([]);
    },
    120_000,
  );

  test('a line of a pair is read whole or refused', () => {
    const field = fc.array(fc.constantFrom('taxi', '~cab', '车', '車*', '打的[da3 di1]', '', '*'), { maxLength: 2 });
    const holds = fc.property(fc.tuple(field, field, field), (fields) => {
      const isSound = fields.every(
        (items, at) => items.length && items.every((item) => (at ? /^[车車打]/ : /^[t~]/).test(item)),
      );
      const parse = () => parsePairLine(fields.map((items) => items.join(', ')));
      if (isSound)
        expect(Object.values(parse()).map(({ length }) => length)).toEqual(fields.map(({ length }) => length));
      else expect(parse).toThrow(BadLine);
    });
    fc.assert(holds, { seed: 1, numRuns: 1000 });
  });
});
