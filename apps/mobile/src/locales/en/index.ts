import { account } from './account';
import { audio } from './audio';
import { billing } from './billing';
import { characters } from './characters';
import { common } from './common';
import { downloads } from './downloads';
import { handwriting } from './handwriting';
import { home } from './home';
import { links } from './links';
import { notes } from './notes';
import { onboarding } from './onboarding';
import { ownTexts } from './own-texts';
import { packs } from './packs';
import { reading } from './reading';
import { review } from './review';
import { search } from './search';
import { sentences } from './sentences';
import { settings } from './settings';
import { shell } from './shell';
import { strokes } from './strokes';
import { study } from './study';
import { word } from './word';
import { writing } from './writing';
import { wordLists } from './word-lists';

export const en = {
  account,
  audio,
  billing,
  characters,
  common,
  downloads,
  handwriting,
  home,
  links,
  notes,
  onboarding,
  ownTexts,
  packs,
  reading,
  review,
  search,
  sentences,
  settings,
  shell,
  strokes,
  study,
  word,
  wordLists,
  writing,
};
