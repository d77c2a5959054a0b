import { LEVELS } from '../records';
import type { EntitlementStatus } from '../records/entitlement';
import { givesAccess } from './status';

const LAST_FREE_LEVEL = 3;
const LAST_FREE_TIER = 2;

/**
 * All that can be locked: a level's list, pack, notes and sentences, a tier's passages, and a voice.
 * The dictionary, search, links, stroke order and saved cards never are.
 */
export type Lockable = { level: number } | { tier: number } | { voice: number };

export interface Locks {
  subscribed: boolean;
  isLocked(content: Lockable): boolean;
  /** In rising order, from 1. */
  openLevels: readonly number[];
}

/** The one place that decides what is locked. `freeVoice` is the style that the content pack bundles. */
export function locksFor(status: EntitlementStatus, freeVoice = 1): Locks {
  const subscribed = givesAccess(status);
  const isLocked = (content: Lockable) => {
    if (subscribed) return false;
    if ('level' in content) return content.level > LAST_FREE_LEVEL;
    if ('tier' in content) return content.tier > LAST_FREE_TIER;
    return content.voice !== freeVoice;
  };
  return { subscribed, isLocked, openLevels: LEVELS.filter((level) => !isLocked({ level })) };
}
