import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { withHanRuns } from './han-runs';

const QUOTES_A_WORD = /[\p{Script=Han}＿]|pr\. /u;

function Respelt({ text }: { text: string }) {
  return withHanRuns(useSensesInScript([text])[0]);
}

/** A meaning, for the inside of a `Text`. Any word that it quotes is in the learner's script and notation. */
export function Meaning({ text }: { text: string | null }) {
  // Few do, and a query for each row would slow a long list.
  return text && QUOTES_A_WORD.test(text) ? <Respelt text={text} /> : text;
}
