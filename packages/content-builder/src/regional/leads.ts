import { packRanks, type Entry, type RegionalLeads } from '@mandarin/content/dictionary';
import { englishPhrase, leadKey, type EnglishForms } from '@mandarin/content/search';
import type { Region } from '@mandarin/content/text';
import { groupBy } from '../collections';
import { OTHER_SIDE, REGIONS, type EnglishName, type RegionalData, type SideWord } from './pair';

/** The rows of the `regional_lead` table. */
export function leadRows({ pairs, uses }: RegionalData, ranked: readonly Entry[], { usSpellings }: EnglishForms) {
  const ranks = new Map(ranked.map(({ id }, index) => [id, index + 1]));
  const ranksOf = (words: readonly SideWord[]) => [...new Set(words.flatMap(({ entry }) => ranks.get(entry.id) ?? []))];
  const keyOf = ({ text }: EnglishName) => leadKey(englishPhrase(text), usSpellings);

  function beforeOtherSide(region: Region): RegionalLeads['before'] {
    return pairs.flatMap((pair) =>
      pair[OTHER_SIDE[region]].flatMap((word): RegionalLeads['before'] => {
        const use = uses.get(word.entry.id);
        // The index is ranked for the mainland, so only a word that it doesn't use must give way.
        if (region === 'mainland' && !use?.side) return [];
        const [[rank], ahead] = [ranksOf([word]), packRanks(ranksOf(pair[region].slice(0, 1)))];
        const meansNothingElse =
          use?.side && !use.meanings && use.counterparts.length === 1 && word.entry.senses.length === 1;
        return [meansNothingElse ? [rank, ahead] : [rank, ahead, pair.english.map(keyOf)]];
      }),
    );
  }

  const named = pairs.flatMap(({ english, taiwan }) =>
    english.filter(({ isSecondary }) => !isSecondary).map((name) => ({ key: keyOf(name), taiwan })),
  );
  const first = [...groupBy(named, ({ key }) => key)].map(([key, own]): RegionalLeads['first'][number] => [
    key,
    packRanks(ranksOf(own.flatMap(({ taiwan }) => taiwan))),
  ]);
  return REGIONS.map((region) => {
    const leads: RegionalLeads = { first: region === 'taiwan' ? first : [], before: beforeOtherSide(region) };
    return [region, JSON.stringify(leads)];
  });
}
