export { CharacterBrowser } from './components/character-browser';
export { CharacterDetail } from './components/character-detail';
export { LevelGrid } from './components/level-grid';
export { SectionLinks } from './components/sections';
export { useCharacter, useLevelLists } from './queries';
export { useSections } from './use-sections';
