export { EntryList } from './components/entry-list';
export { EntryRow } from './components/entry-row';
export { phraseReading, PhraseRow } from './components/phrase-row';
export { RowNote } from './components/row-note';
export { SearchView } from './components/search-view';
export { WordLevel } from './components/word-level';
export { WordsWith } from './components/words-with';
export { savablePhrase } from './savable-phrase';
