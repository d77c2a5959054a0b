import { PACK_NAME_MAX_LENGTH, packNameSchema } from '../records';

type PackNameFault = 'empty' | 'tooLong' | 'unprintable' | 'taken';

export class PackNameError extends Error {
  constructor(readonly fault: PackNameFault) {
    super(`The pack name is refused: ${fault}`);
  }
}

const tidy = (name: string) => name.normalize('NFC').replace(/\s+/g, ' ').trim();
// Going through upper case makes ß and SS, or σ and ς, the same.
const folded = (name: string) => tidy(name).toUpperCase().toLowerCase();

/** The name as it is stored. Throws `PackNameError`. */
export function checkPackName(typed: string, takenNames: readonly string[]): string {
  const name = tidy(typed);
  if (/^\p{Cf}*$/u.test(name)) throw new PackNameError('empty');
  if ([...name].length > PACK_NAME_MAX_LENGTH) throw new PackNameError('tooLong');
  if (!packNameSchema.safeParse(name).success) throw new PackNameError('unprintable');
  if (takenNames.some((taken) => folded(taken) === folded(name))) throw new PackNameError('taken');
  return name;
}
