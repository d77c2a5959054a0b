import { expect, it } from 'vitest';
import { linkSchema, linkTo, standingAfter, STANDINGS } from './link';

const EVENTS = ['left', 'session-ended', 'deletion-sent', 'account-answered', 'account-gone'] as const;

const AFTER_EACH_EVENT = {
  'signed-in': ['signed-out', 'lapsed', 'deleting', 'signed-in', 'gone'],
  deleting: ['signed-out', 'lapsed', 'deleting', 'signed-in', 'gone'],
  lapsed: ['signed-out', 'lapsed', 'lapsed', 'lapsed', 'lapsed'],
  'signed-out': ['signed-out', 'signed-out', 'signed-out', 'signed-out', 'signed-out'],
  gone: ['orphaned', 'gone', 'gone', 'gone', 'gone'],
  orphaned: ['orphaned', 'orphaned', 'orphaned', 'orphaned', 'orphaned'],
};

const held = { accountId: 'a', email: 'a@example.com', cursor: 7, isJoining: false, lastSyncedAt: 5 };

it.each(STANDINGS)('moves from %s on each event, and on a sign-in', (standing) => {
  expect(EVENTS.map((event) => standingAfter(standing, event))).toEqual(AFTER_EACH_EVENT[standing]);

  const before = { ...held, standing, mark: '1.x' };
  expect(linkTo({ id: 'a', email: held.email }, before)).toEqual({
    ...held,
    standing: 'signed-in',
    cursor: 0,
    isCatchingUp: true,
  });
  const another = { id: 'b', email: held.email };
  expect(linkTo(another, before)).toEqual(linkTo(another, null));
  expect(linkTo(another, null)).toMatchObject({ accountId: 'b', isJoining: true, lastSyncedAt: null });
});

it.each([
  [false, 'signed-in'],
  [true, 'signed-out'],
])('reads a link of format 1 with isSignedOut %s', (isSignedOut, standing) => {
  expect(linkSchema.parse({ ...held, isSignedOut })).toEqual({ ...held, standing });
});
