import { annotatorStep } from './annotate/annotator-step';
import { dictionaryStep } from './dictionary/dictionary-step';
import { renderingsStep } from './dictionary/renderings-step';
import { levelWordsStep } from './flashcards/level-words-step';
import { handwritingStep } from './handwriting/handwriting-step';
import { handwritingTrainingStep } from './handwriting/training-step';
import { glyphsStep } from './lexicon/glyphs-step';
import { lexiconStep } from './lexicon/lexicon-step';
import { LINK_STEPS } from './links/steps';
import { notesStep } from './notes/notes-step';
import { passagesStep } from './library/passages-step';
import { wikipediaStep } from './passages/wikipedia-step';
import { phrasesStep } from './phrases/phrases-step';
import { sentenceIndexStep } from './phrases/sentence-index-step';
import type { Step } from './pipeline/step';
import { regionalStep } from './regional/regional-step';
import { glossesStep } from './senses/glosses-step';
import { pairsStep } from './sentences/pairs-step';
import { sentencesStep } from './examples/sentences-step';
import { strokesStep } from './strokes/strokes-step';
import { taiwanStrokesStep } from './strokes/taiwan-strokes-step';
import { usageStep } from './usage/usage-step';
import { VOICE_STEPS } from './voices/steps';

/** Every step of the build. Their order here is the order of the credits. */
export const STEPS: readonly Step[] = [
  pairsStep,
  lexiconStep,
  glyphsStep,
  annotatorStep,
  glossesStep,
  levelWordsStep,
  renderingsStep,
  sentencesStep,
  notesStep,
  regionalStep,
  dictionaryStep,
  sentenceIndexStep,
  phrasesStep,
  usageStep,
  strokesStep,
  taiwanStrokesStep,
  handwritingTrainingStep,
  handwritingStep,
  ...LINK_STEPS,
  wikipediaStep,
  passagesStep,
  ...VOICE_STEPS,
];
