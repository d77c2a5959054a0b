import type { Grade } from '@mandarin/study/records';
import { advanceSession, type RunningReview, type SessionEvent } from '@mandarin/study/review';
import { useMemo, useRef, useState } from 'react';
import { i18n } from '@/common/i18n';
import { showNotice } from '@/common/notices';
import { storeAnswer, storeUndo } from './actions';

/** Runs a session. Events go through its reducer at once, so two that arrive before a render can't both grade. */
export function useSession(initial: RunningReview) {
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
      undo(): void {
        const { undoable } = latest.current;
        if (!undoable || !send({ type: 'undo' })) return;
        storeUndo(undoable).then(
          () => send({ type: 'undone' }),
          () => {
            send({ type: 'undoFailed' });
            showNotice({ text: i18n.t('review.undoFailed') });
          },
        );
      },
    };
  }, []);
  return { session, ...controls };
}
