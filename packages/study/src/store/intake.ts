import { mergeRecord, overridingVersion, overruling, recordKey, sameRecord, type AnyRecord } from '../records';
import type { Intake } from './ledger';

export interface RemoteOptions {
  /** The account's settings win whatever their age. */
  replaceProfile?: boolean;
  /** For unsent cards that were reviewed as a guest: of two that were begun separately, the higher stage wins. */
  keepsHigherStage?: boolean;
}

export const fromServer =
  ({ replaceProfile = false, keepsHigherStage = false }: RemoteOptions): Intake =>
  (incoming, held, isHeldUnsent) => {
    const taken = { record: incoming, isUnsent: false };
    if (!held || (replaceProfile && incoming.type === 'setting')) return taken;
    const overriding = isHeldUnsent ? overridingVersion(held, incoming, keepsHigherStage) : undefined;
    if (overriding === held) return { record: overruling(held, incoming), isUnsent: true };
    return (overriding ?? mergeRecord(held, incoming)) === held ? null : taken;
  };

export const fromFile: Intake = (incoming, held) => {
  const overriding = held && overridingVersion(held, incoming, true);
  if (held && overriding === incoming) return { record: overruling(incoming, held), isUnsent: true };
  return (overriding ?? mergeRecord(held, incoming)) === held ? null : { record: incoming, isUnsent: true };
};

/** The server's word on a record that was sent stands, even where it gives an earlier time. */
export function correcting(sent: readonly AnyRecord[]): Intake {
  const sentByKey = new Map(sent.map((record) => [recordKey(record), record]));
  return (correction, held) => {
    const original = sentByKey.get(recordKey(correction));
    return held && original && sameRecord(held, original) ? { record: correction, isUnsent: false } : null;
  };
}
