import { readWordList, writeWordList, LIST_FORMATS } from '@mandarin/content/word-lists';
import { levelWords } from '@mandarin/content/flashcards';
import { taughtCharacters } from '@mandarin/content/characters';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { withDatabase } from '../query/list';
import { sampleDeck } from './sample-deck';

const DAY = 86_400_000;
const pack = await openBuiltPack();
const read = (source: string | Uint8Array) =>
  readWordList(pack, typeof source === 'string' ? source : { bytes: source.length, data: async () => source }, {
    withDatabase,
  });
const wordsIn = async (source: string | Uint8Array) =>
  (await read(source)).words.map(({ simplified }) => simplified).join(' ');
const subjectsIn = async (source: string) => (await read(source)).words.map(({ subjectId }) => subjectId);

describe('a typed list', () => {
  test.each([
    ['电脑\n上午\n\n朋友'],
    ['电脑 上午　朋友'],
    ['电脑、上午、朋友。'],
    ['電腦，上午，朋友'],
    ['电脑,上午\n朋友'],
    ['1. 电脑 2.上午\n3、朋友'],
    ['- 电脑 diànnǎo computer, PC\n- 上午 (shàngwǔ) morning\n- 朋友péngyou friend (CL: 个, 位)'],
    ['computer 电脑\nmorning - 上午\nfriend (朋友)'],
    ['电脑 computer, 上午 morning; 朋友 friend'],
    ['第一课 生词\n电脑\nLesson 2: 上午, 朋友'],
    ['電腦 电脑 [dian4 nao3] /computer/\n上午\n朋友'],
    ['Chinese\n"电脑"\n"上午"\n"朋友"'],
  ])('%j', async (text) => {
    expect(await wordsIn(text)).toBe('电脑 上午 朋友');
    expect((await read(text)).unread).toEqual([]);
  });

  test('keeps sentences and words with letters whole, and its titles', async () => {
    const { words } = await read('Shopping:\nT恤 卡拉OK\n你好，我叫小月。\n# Other\n我 很 累 wǒ hěn lèi I am tired');
    expect(words.map(({ simplified, groups }) => [simplified, ...groups])).toEqual([
      ['T恤', 'Shopping'],
      ['卡拉OK', 'Shopping'],
      ['你好，我叫小月。', 'Shopping'],
      ['我很累', 'Other'],
    ]);
  });
});

describe('a table', () => {
  const ROWS = [
    ['1', 'computer', '名', '电脑', 'diànnǎo', '我的电脑很新。'],
    ['2', 'morning, a.m.', '名', '上午', 'shàng wǔ', '上午有课。'],
    ['3', 'a "pal";\nfriend', '名', '朋友', 'peng2you5', '他是我的朋友。'],
  ];
  const HEADERS = [
    [],
    [['No.', 'English', 'POS', 'Word', 'Pinyin', 'Example']],
    [['我的生词表', '', '', '', '', ''], [], ['序号', '英文', '词性', '汉字', '拼音', '例句']],
  ];

  test('gives the same words however a spreadsheet saves it', async () => {
    const savings = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      header: fc.constantFrom(...HEADERS),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
      quotesAll: fc.boolean(),
      encoding: fc.constantFrom('utf8', 'utf8 with a mark', 'utf16le', 'utf16be'),
    });
    const property = fc.asyncProperty(savings, async ({ delimiter, newline, header, order, quotesAll, encoding }) => {
      const cell = (text = '') => (quotesAll || /[,;"\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
      // Without a header, only its repeats tell the part of speech from the word.
      const text = [...header, ...ROWS]
        .map((row) => order.map((column) => cell(row[column])).join(delimiter))
        .join(newline);
      const bytes = Buffer.from(
        encoding === 'utf8' ? text : `\ufeff${text}`,
        encoding.startsWith('utf16') ? 'utf16le' : 'utf8',
      );
      const { words, unread } = await read(encoding === 'utf16be' ? bytes.swap16() : bytes);
      expect([words.map(({ simplified }) => simplified), unread]).toEqual([['电脑', '上午', '朋友'], []]);
    });
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });

  test('a bare quotation mark swallows no row, and an unread row has its line', async () => {
    const { words, unread } = await read(
      `电脑\t"PC" for short\n上午\t"before noon\nhello\tworld\n朋友\tpal"\n${'长'.repeat(151)}\tlong\n电\ufffd\t${'x'.repeat(99)}`,
    );
    expect(words.map(({ line }) => line)).toEqual([1, 2, 4]);
    expect(unread.map(({ line, reason }) => `${line} ${reason}`)).toEqual(['3 noChinese', '5 tooLong', '6 garbled']);
  });

  test('a title, and a header in two languages, are not words', async () => {
    const rows = '电脑,computer\n上午,morning';
    expect(await wordsIn(`"詞彙\nVocabulary",英文 (English)\n${rows}`)).toBe('电脑 上午');
    expect(await read(`生词,\n${rows}`)).toMatchObject({
      words: { length: 2 },
      unread: [{ line: 1, reason: 'title' }],
    });
  });

  test('words that could be a header are words', async () => {
    expect(await wordsIn('中文,Chinese\n拼音,pinyin\n汉字,character')).toBe('中文 拼音 汉字');
  });

  test('pinyin, the traditional form and the meaning each choose the entry', async () => {
    expect(await subjectsIn('行,háng\n还,huan2\n还,hái\n长,zhang\n女儿,nv3er2\n哪儿,nar3')).toEqual([
      '行|行|hang2',
      '还|還|huan2',
      '还',
      '长|長|zhang3',
      '女儿|女兒|nü3 er2',
      '哪儿|哪兒|na3 r5',
    ]);
    expect(await subjectsIn('面[麵]\n发[髮]\n电脑[電腦]')).toEqual([
      '面|麵|mian4',
      '发|髮|fa4',
      '电脑|電腦|dian4 nao3',
    ]);
    expect(await subjectsIn('还,to pay back\n面,noodles\n好,good')).toEqual(['还|還|huan2', '面|麵|mian4', '好']);
  });

  test('Skritter’s rows, with several readings and a rare traditional form', async () => {
    const rows = '教\t教\tjiao1, jiao4\tto teach\n绿\t綠\tlv4\tgreen\n家\t傢\tjia1\thome; family\n绿\t綠\tlv4\tgreen';
    expect((await read(rows)).words.map(({ traditional, pinyin }) => traditional + pinyin)).toEqual([
      '教jiao1',
      '綠lü4',
      '家jia1',
      '綠lü4',
    ]);
  });

  test('what the dictionary lacks keeps the learner’s pinyin and meaning', async () => {
    const { words } = await read('藍色的貓,lánsè de māo,"chat bleu, très rare"\n电脑,diànnǎo,ordinateur');
    expect(words[0]).toMatchObject({
      subjectId: '蓝色的猫|藍色的貓|lan2 se4 de5 mao1',
      meaning: 'chat bleu, très rare',
      isOwn: true,
    });
  });
});

describe('Pleco', () => {
  test('text', async () => {
    const { words } = await read(
      '\ufeff// Book 1/Lesson 2\n帮忙[幫忙]\tbang1//mang2\n\ufeff//Pets\n蓝猫咪\tLan2-mao1mi1\ta \ueab2blue\ueab3 cat\ueab1pet',
    );
    expect(words).toMatchObject([
      { line: 2, simplified: '帮忙', groups: ['Book 1/Lesson 2'] },
      { line: 4, pinyin: 'Lan2 mao1 mi1', meaning: 'a blue cat; pet', groups: ['Pets'] },
    ]);
  });

  const XML = `<?xml version="1.0"?><plecoflash><categories><category name="a"/></categories><cards>
    <card language="chinese"><entry><headword charset="sc">行</headword><headword charset="tc">行</headword><pron>hang2</pron></entry>
      <catassign category="a/b"/><catassign category="c &amp; d"/><scoreinfo score="700" lastreviewedtime="1000"/></card>
    <card language="english"><entry><headword>already</headword><defn>已经</defn></entry></card>
    <card><entry><headword charset="tc">電腦</headword></entry></card></cards></plecoflash>`;

  test('XML', async () => {
    expect(await read(XML)).toMatchObject({
      words: [
        {
          line: 2,
          subjectId: '行|行|hang2',
          groups: ['a/b', 'c & d'],
          progress: { interval: 7 * DAY, dueAt: 1_000_000 + 7 * DAY },
        },
        { line: 5, simplified: '电脑', progress: undefined },
      ],
      unread: [{ line: 4, reason: 'noChinese', text: 'already' }],
    });
    await expect(read(XML.slice(0, -40))).rejects.toMatchObject({ fault: 'damaged' });
  });
});

describe('Anki', () => {
  test('text, whose markup never shows', async () => {
    const { words } = await read(
      '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n' +
        'a1\tBasic\t中文::一\t"<b class=""x"">蓝猫咪</b>[sound:x.mp3]"\tlán māomī<br>blue&nbsp;cat<script>alert(1)</script><img src=x onerror=y>\n' +
        '"#2"\tReverse\t中文::二\tbank\t<ruby>银<rt>yín</rt></ruby>{{c1::行}}\n' +
        'a3\tBasic\t中文::一\t行[háng]\t',
    );
    expect(words).toMatchObject([
      { line: 6, simplified: '蓝猫咪', pinyin: 'lan2 mao1 mi1', meaning: 'blue cat', groups: ['中文/一'] },
      { simplified: '银行', groups: ['中文/二'] },
      { subjectId: '行|行|hang2' },
    ]);
  });

  test.each(['anki2', 'anki21', 'anki21b'] as const)('a package of %s', async (version) => {
    const notes = [
      { fields: ['1', '还', 'waan4', 'huán', 'return'], deck: 'HSK::One', review: { intervalDays: 30, dueInDays: 5 } },
      { fields: ['computer', '電腦'], noteType: 2 },
    ];
    const { words, unread } = await read(await sampleDeck(notes, version));
    expect(words).toMatchObject([
      { subjectId: '还|還|huan2', groups: ['HSK/One'], progress: { interval: 30 * DAY } },
      { simplified: '电脑', progress: undefined },
    ]);
    expect([unread, Math.round(((words[0].progress?.dueAt ?? 0) - Date.now()) / DAY)]).toEqual([[], 5]);
  });
});

describe('a refusal', () => {
  const claimingSize = (archive: Uint8Array, size: number) => {
    const bytes = Buffer.from(archive);
    bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
    return bytes;
  };
  // Each block repeats one byte 131,072 times.
  const zstdOfZeros = Buffer.from(`28b52ffd0038${'02001000'.repeat(1600)}03001000`, 'hex');

  test.each([
    ['noChinese', ''],
    ['noChinese', '??,ni hao,hello'],
    ['notUnicodeText', Buffer.from('c4e3bac32c68656c6c6f', 'hex')],
    ['notUnicodeText', Buffer.from('你好,hello', 'utf16le')],
    ['json', '{"format":"mandarin-reading-study","id":"好"}'],
    ['xmlNotFromPleco', '<?xml version="1.0"?><a>好</a>'],
    ['archiveWithoutAnkiDeck', zipSync({ 'xl/workbook.xml': Uint8Array.of(1) })],
    ['damaged', zipSync({ 'collection.anki2': new Uint8Array(500) })],
    ['damaged', zipSync({ 'collection.anki2': new Uint8Array(500) }).slice(0, 40)],
    ['tooLarge', claimingSize(zipSync({ 'collection.anki2': Uint8Array.of(1) }, { level: 0 }), 201e6)],
    ['tooLarge', zipSync({ 'collection.anki21b': zstdOfZeros })],
    ['tooManyRows', '好,hǎo\n'.repeat(50_001)],
    ['tooManyRows', '好 '.repeat(50_001)],
  ])('%s (%#)', (fault, source) => expect(read(source)).rejects.toMatchObject({ fault }));

  test('of a large file comes before it is read', () =>
    expect(
      readWordList(pack, { bytes: 201e6, data: () => Promise.reject(new Error()) }, { withDatabase }),
    ).rejects.toMatchObject({ fault: 'tooLarge' }));

  test('is all that any text can cause', async () => {
    const pieces = fc.constantFrom(
      ...'好 電腦 𠀀 hǎo a 1. , ， \t \n " [ ] ( ) / | ： 。 <b> &amp; # // \0 \ud800'.split(' '),
      ' ',
    );
    const property = fc.asyncProperty(fc.array(pieces, { maxLength: 30 }), async (parts) => {
      const { words } = await read(`${parts.join('')}\n电脑`).catch((error) => {
        expect(error).toHaveProperty('fault');
        return { words: [] };
      });
      for (const { subjectId } of words)
        expect(subjectId).toMatch(/^[^|\p{Cc}\p{Cs}]+(\|[^|\p{Cc}\p{Cs}]+\|[^|\p{Cc}]*)?$/u);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe.each(LIST_FORMATS)('an export for %s', (format) => {
  test.each(['simplified', 'traditional'] as const)(
    'imports back equal in %s, and starts no formula',
    async (script) => {
      const taught = [...(await taughtCharacters(pack)), ...(await levelWords(pack))].filter(
        (_, index) => index % 25 === 0,
      );
      const own = ['=1+1', '"=A1" he said', '-ish; @home', 'a, b'].map((meaning, index) => {
        const [simplified, traditional, pinyin] = [
          ['蓝猫咪', '藍貓咪', 'lan2 mao1 mi1'],
          ['我很累。', '我很累。', 'wo3 hen3 lei4'],
          ['你好，小月', '你好，小月', 'ni3 hao3 Xiao3 yue4'],
          ['3只猫', '3隻貓', 'san1 zhi1 mao1'],
        ][index];
        return { subjectId: `${simplified}|${traditional}|${pinyin}`, own: { pinyin, meaning } };
      });
      const others = [
        '行|行|hang2',
        '行',
        '面|麵|mian4',
        '后|后|hou4',
        '东西|東西|dong1 xi1',
        '东西|東西|dong1 xi5',
        'T恤|T恤|T xu4',
        '花',
        '周',
        '过|過|guo5',
      ];
      const subjects = [...own, ...[...others, ...taught.map(({ id }) => id)].map((subjectId) => ({ subjectId }))];
      const text = await writeWordList(pack, { name: 'Food, drink', subjects, script }, format);
      expect(text).not.toMatch(/(^|\t)"?[-=+@]/m);
      const { words, unread } = await read(text);
      expect(words.map(({ subjectId }) => subjectId)).toEqual(subjects.map(({ subjectId }) => subjectId));
      expect(words.slice(0, own.length)).toMatchObject(own.map((subject) => subject.own));
      expect([unread, words[0].groups]).toEqual([[], ['Food, drink']]);
    },
  );
});
