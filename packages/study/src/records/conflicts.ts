import { isOfType, type AnyRecord } from './any-record';
import { REMEMBERED_VERSIONS } from './fields';
import { mergeRecord, sameRecord } from './merge';
import type { Card } from './schemas';
import { CLOCK_SLACK_MS, followsFrom, isSameVersion, overruling, retimed } from './versions';

/*
 * The few cases in which the latest `updatedAt` is the wrong version. Whoever meets one stores the right version under
 * a later time, so that everyone else needs nothing but `mergeRecord`.
 */

/** An undo takes back its own grade, and not one that another device gave meanwhile. */
const outlivesUndo = (card: Card, other: Card) =>
  other.isUndo === true && (card.lastReviewedAt ?? 0) > (other.lastReviewedAt ?? 0);

/** Only a lapse lowers a stage, so where format 1 left no start, a lower stage without one was begun anew. */
const isFurtherAlong = (card: Card, other: Card) =>
  card.stage > other.stage &&
  (card.startedAt !== other.startedAt || (card.startedAt === undefined && other.lapses <= card.lapses));

/**
 * Which of two versions wins whatever their times, if either does. With `keepsHigherStage`, for an import or a guest's
 * progress, a card that was begun from new never lowers the stage of one that was begun elsewhere.
 */
export function overridingVersion(a: AnyRecord, b: AnyRecord, keepsHigherStage = false): AnyRecord | undefined {
  const either = <Version>(x: Version, y: Version, beats: (one: Version, other: Version) => boolean) => {
    if (beats(x, y) === beats(y, x)) return undefined;
    return beats(x, y) ? x : y;
  };
  const successor = either(a, b, followsFrom);
  if (successor || !isOfType(a, 'card') || !isOfType(b, 'card')) return successor;
  return (keepsHigherStage ? either(a, b, isFurtherAlong) : undefined) ?? either(a, b, outlivesUndo);
}

export interface Clocks {
  server: number;
  /** The device's, when it sent the request. */
  device: number;
}

/** Loses to any edit whose time is known, and beats a card that was only saved. */
const UNKNOWN_TIME = 1;

/** The version that the server keeps of one that a device sent. It is `held` itself if nothing changes. */
export function admit(held: AnyRecord | undefined, sent: AnyRecord, clocks: Clocks): AnyRecord {
  if (sent.updatedAt === undefined || isOfType(sent, 'entitlement')) return mergeRecord(held, sent);
  if (held && sameRecord(held, sent)) return held;

  // A time in the future would outrank every edit until then. If the device's clock is still as wrong, that gives the real one.
  const isFuture = (time: number) => time > clocks.server + CLOCK_SLACK_MS;
  const shifted = sent.updatedAt - (clocks.device - clocks.server);
  const realTime = isFuture(shifted) ? UNKNOWN_TIME : Math.max(UNKNOWN_TIME, shifted);
  const incoming = isFuture(sent.updatedAt) ? retimed(sent, realTime) : sent;
  if (!held) return incoming;
  if (incoming !== sent && isSameVersion(held, sent)) return held;

  // After a long run of edits under the wrong clock, the version that it began from is no longer remembered.
  const isLongRun = (sent.replaces?.length ?? 0) >= REMEMBERED_VERSIONS && sent.replaces?.every(isFuture);
  const winner = overridingVersion(held, incoming) ?? (isLongRun ? incoming : undefined);
  if (!winner) return mergeRecord(held, incoming);
  return winner === held ? held : overruling(incoming, held);
}
