export { CharacterSentences } from './components/character-sentences';
export { ExampleSentences } from './components/example-sentences';
