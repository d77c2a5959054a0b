import { create } from 'zustand';

/** The typed list, which outlives the screen so that going back by mistake loses nothing. */
export const useDraft = create(() => ({ text: '' }));
