import type { CharacterLinks } from '@mandarin/content/links';
import { memo } from 'react';
import { AppearsInCard } from './appears-in';
import { FamilyCard } from './family-card';
import { LookAlikeCard } from './look-alike-card';
import { MapCard } from './map-card';

/** The cards of Character Detail that lead to other characters. Each is left out where it would be empty. */
export const Relatives = memo(function Relatives({ links }: { links: CharacterLinks }) {
  const { entry } = links;
  return (
    <>
      {entry && links.families.map((family) => <FamilyCard key={family.head.glyph} family={family} entry={entry} />)}
      <LookAlikeCard links={links} />
      <AppearsInCard links={links} />
      <MapCard links={links} />
    </>
  );
});
