export { CharacterNotes, WordNotes } from './components/character-notes';
