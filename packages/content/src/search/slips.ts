/** Every text that is one slip of the fingers away: a letter left out, added, mistaken, or swapped with the next. */
export function oneSlipFrom(text: string, alphabet: string): string[] {
  const slips = new Set<string>();
  for (let at = 0; at <= text.length; at++) {
    const [before, rest] = [text.slice(0, at), text.slice(at)];
    slips.add(before + rest.slice(1));
    slips.add(before + rest.charAt(1) + rest.charAt(0) + rest.slice(2));
    for (const letter of alphabet) slips.add(before + letter + rest).add(before + letter + rest.slice(1));
  }
  slips.delete(text);
  return [...slips];
}

/** How many such slips part two texts. */
export function slipsBetween(a: string, b: string): number {
  const table = [Array.from({ length: b.length + 1 }, (_, j) => j)];
  for (let i = 1; i <= a.length; i++) {
    const row = [i];
    for (let j = 1; j <= b.length; j++) {
      const swap =
        i > 1 && j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1] ? table[i - 2][j - 2] + 1 : Infinity;
      row.push(
        Math.min(table[i - 1][j] + 1, row[j - 1] + 1, table[i - 1][j - 1] + Number(a[i - 1] !== b[j - 1]), swap),
      );
    }
    table.push(row);
  }
  return table[a.length][b.length];
}

/** What a learner's ear or another romanisation writes, and the pinyin that it may stand for. */
const SOUND_ALIKES: Partial<Record<string, string[]>> = {
  zh: ['z', 'j', 'ch'],
  ch: ['c', 'q', 'zh'],
  sh: ['s', 'x'],
  z: ['zh', 'c'],
  c: ['ch', 'z'],
  s: ['sh', 'x'],
  j: ['zh', 'q'],
  q: ['ch', 'j'],
  x: ['sh', 's'],
  ts: ['c', 'z', 'q'],
  hs: ['x'],
  ng: ['n', 'ngg'],
  n: ['ng', 'l'],
  l: ['n', 'r'],
  r: ['l'],
  f: ['h'],
  h: ['f'],
  ung: ['ong'],
  uei: ['ui'],
  iou: ['iu'],
  uen: ['un'],
  ien: ['ian'],
  ee: ['i'],
  oo: ['u'],
  ow: ['ao', 'ou'],
};
const SOUND = new RegExp(
  `(${Object.keys(SOUND_ALIKES)
    .sort((a, b) => b.length - a.length)
    .join('|')})`,
);
const MOST_SOUND_CHANGES = 2;

/** The letters with one or two sounds changed for ones that are easily mistaken for them: "zongguo" gives "zhongguo". */
export function soundAlikesOf(letters: string): { text: string; changes: number }[] {
  let variants = [{ text: '', changes: 0 }];
  letters.split(SOUND).forEach((piece, index) => {
    const alikes = index % 2 === 1 ? (SOUND_ALIKES[piece] ?? []) : [];
    variants = variants.flatMap(({ text, changes }) => [
      { text: text + piece, changes },
      ...(changes < MOST_SOUND_CHANGES ? alikes.map((alike) => ({ text: text + alike, changes: changes + 1 })) : []),
    ]);
  });
  return variants.filter(({ changes }) => changes > 0);
}
