import type { Grade } from '@mandarin/study/records';
import { advanceSession, type Session, type SessionEvent } from '@mandarin/study/review';
import { useMemo, useRef, useState } from 'react';
import { storeAnswer } from './actions';

/** Runs a session. Events go through its reducer at once, so two that arrive before a render can't both grade. */
export function useSession(initial: Session) {
  const [session, setSession] = useState(initial);
  const latest = useRef(initial);
  const controls = useMemo(() => {
    /** False if the event didn't fit. */
    function send(event: SessionEvent): boolean {
      const before = latest.current;
      latest.current = advanceSession(before, event);
      setSession(latest.current);
      return latest.current !== before;
    }
    return {
      reveal: () => void send({ type: 'reveal' }),
      grade(grade: Grade): void {
        if (!send({ type: 'grade', grade })) return;
        storeAnswer(latest.current, grade).then(
          (answer) => send({ type: 'saved', answer }),
          () => send({ type: 'saveFailed' }),
        );
      },
    };
  }, []);
  return { session, ...controls };
}
