import { PACK_NAME_MAX_LENGTH, packNameSchema } from '../records';

type PackNameFault = 'empty' | 'tooLong' | 'unprintable' | 'taken';

export class PackNameError extends Error {
  constructor(readonly fault: PackNameFault) {
    super(`The pack name is refused: ${fault}`);
  }
}

const tidy = (name: string) => name.normalize('NFC').replace(/\s+/g, ' ').trim();
// Going through upper case makes ß and SS, or σ and ς, the same.
export const packNameKey = (name: string) => tidy(name).toUpperCase().toLowerCase();

/** The name as it is stored. Throws `PackNameError`. */
export function checkPackName(typed: string, takenNames: readonly string[]): string {
  const name = tidy(typed);
  if (/^\p{Cf}*$/u.test(name)) throw new PackNameError('empty');
  if ([...name].length > PACK_NAME_MAX_LENGTH) throw new PackNameError('tooLong');
  if (!packNameSchema.safeParse(name).success) throw new PackNameError('unprintable');
  if (takenNames.some((taken) => packNameKey(taken) === packNameKey(name))) throw new PackNameError('taken');
  return name;
}

/**
 * Two devices can each give a pack the same name before they sync. The first of such packs keeps the name, and the
 * others are shown with a number.
 */
export function withDistinctNames<Named extends { name: string }>(packs: readonly Named[]): Named[] {
  const stored = new Set(packs.map(({ name }) => packNameKey(name)));
  if (stored.size === packs.length) return [...packs];
  const given = new Set<string>();
  return packs.map((pack) => {
    let { name } = pack;
    const isFree = () => !given.has(packNameKey(name)) && (name === pack.name || !stored.has(packNameKey(name)));
    for (let number = 2; !isFree(); number++) {
      const mark = ` (${number})`;
      name = tidy([...pack.name].slice(0, PACK_NAME_MAX_LENGTH - mark.length).join('') + mark);
    }
    given.add(packNameKey(name));
    return { ...pack, name };
  });
}
