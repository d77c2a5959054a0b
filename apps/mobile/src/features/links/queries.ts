import {
  bareRadicalMembers,
  characterLinks,
  knowledgeOf,
  linkCatalogue,
  oldFormsOf,
  type Knowledge,
  type LinkCatalogue,
  type Standing,
} from '@mandarin/content/links';
import { useLocalSearchParams } from 'expo-router';
import type { Script } from '@mandarin/content/text';
import { useLearnedIds, useProfile, useStudiedIds } from '@/study/queries';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export const useLinkCatalogue = () => useContentQuery(['link-catalogue'], linkCatalogue);

/** The learner's script, unless the route names another: the family of 請 is traditional for everyone. */
export function useListScript(): Script {
  const { script } = useLocalSearchParams<{ script?: string }>();
  const chosen = useScript();
  return script === 'simplified' || script === 'traditional' ? script : chosen;
}

export function useCharacterLinks(glyph: string) {
  const script = useListScript();
  return useContentQuery(['links', glyph, script], (pack) => characterLinks(pack, glyph, script));
}

export const useOldForms = (glyph: string) => useContentQuery(['old-forms', glyph], (pack) => oldFormsOf(pack, glyph));

export const useBareRadicalMembers = (radical: string, script: Script) =>
  useContentQuery(['bare-radical-members', radical, script], (pack) => bareRadicalMembers(pack, radical, script));

// Shared, as every part of every page asks.
const knowledgeByLearned = new WeakMap<ReadonlySet<string>, Knowledge>();

export function useKnowledge(catalogue: LinkCatalogue, script: Script): Knowledge {
  const learned = useLearnedIds();
  const kept = knowledgeByLearned.get(learned);
  const knowledge =
    kept?.script === script && kept.catalogue === catalogue ? kept : knowledgeOf(catalogue, script, learned);
  knowledgeByLearned.set(learned, knowledge);
  return knowledge;
}

export function useStanding({ catalogue, script }: { catalogue: LinkCatalogue; script: Script }): Standing {
  const { startLevel } = useProfile();
  const knowledge = useKnowledge(catalogue, script);
  return { studied: useStudiedIds(), level: Math.max(startLevel, knowledge.level) };
}
