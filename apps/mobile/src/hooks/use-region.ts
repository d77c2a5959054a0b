import type { Region } from '@mandarin/content/text';
import { createContext, use } from 'react';

export const RegionContext = createContext<Region>('mainland');

/** Whose usage the learner chose. */
export const useRegion = (): Region => use(RegionContext);
