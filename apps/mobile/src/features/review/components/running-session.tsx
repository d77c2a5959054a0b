import type { Grade } from '@mandarin/study/records';
import type { RunningReview } from '@mandarin/study/review';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseBar } from '@/components/exercise-bar';
import { Screen } from '@/components/screen';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { goBack } from '@/common/routes';
import { space } from '@/theme';
import { flashcardQuery } from '../queries';
import { useLagging } from '../use-lagging';
import { useReviewKeys } from '../use-review-keys';
import { CardCaption } from './card-caption';
import { ReviewCard } from './review-card';
import { SessionFooter } from './session-footer';
import { LEAVING_MS } from './swipe-card';

const CARDS_READ_AHEAD = 2;

interface RunningSessionProps {
  session: RunningReview;
  reveal: () => void;
  grade: (grade: Grade) => void;
  undo: () => void;
}

export function RunningSession({ session, reveal, grade, undo }: RunningSessionProps) {
  const { t } = useTranslation();
  const { queue, answers, step } = session;
  const position = answers.length;
  const revealed = step.name !== 'asking' && step.name !== 'undoing';
  const isPreviousLeaving = useLagging(position, LEAVING_MS) < position;
  useReviewKeys(reveal, grade);
  useReadAhead(session);

  const count = t('review.position', { position: position + 1, total: queue.length });
  const shared = { onReveal: reveal, onGrade: grade };
  return (
    <Screen
      bar={
        <ExerciseBar label={t('review.progress')} done={position} total={queue.length} count={count} onClose={goBack} />
      }
      // Only a window too short for the smallest card scrolls, and a bounce would take the swipe up.
      scrollProps={{ bounces: false }}
      footer={<SessionFooter session={session} onReveal={reveal} onGrade={grade} />}
    >
      <View style={styles.stage}>
        <CardCaption card={queue[position]} revealed={revealed} onUndo={session.undoable ? undo : undefined} />
        <View aria-live="polite" style={[styles.deck, isPreviousLeaving && styles.untouchable]}>
          {/* A graded card keeps its key, and so its motion, while it flies off over the next one. */}
          {[
            <View key={position} style={styles.deck}>
              <ReviewCard
                {...shared}
                card={queue[position]}
                revealed={revealed}
                leavesAs={step.name === 'saving' ? step.grade : null}
              />
            </View>,
            isPreviousLeaving && (
              <View key={position - 1} aria-hidden style={StyleSheet.absoluteFill}>
                <ReviewCard {...shared} card={queue[position - 1]} revealed leavesAs={answers[position - 1].grade} />
              </View>
            ),
          ]}
        </View>
      </View>
    </Screen>
  );
}

/** Loads the next cards while this one is being answered. */
function useReadAhead({ queue, answers }: RunningReview): void {
  const queryClient = useQueryClient();
  const content = useContentPack();
  const script = useScript();
  useEffect(() => {
    const coming = queue.slice(answers.length + 1, answers.length + 1 + CARDS_READ_AHEAD);
    for (const card of coming) void queryClient.prefetchQuery(flashcardQuery(content, script, card));
  }, [queryClient, content, script, queue, answers]);
}

const styles = StyleSheet.create({
  // Takes back the room that a screen leaves below its content, since the card reaches down to the buttons.
  stage: { flexGrow: 1, marginTop: -space.xs, marginBottom: -space.xxl },
  deck: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
});
