export { PhraseView } from './components/phrase-view';
export { CharacterUsage } from './components/word-usage';
export { WordView } from './components/word-view';
export { usePhraseDetails, useWordDetails } from './queries';
