import type { Quiz, RunningReview } from '@mandarin/study/review';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';
import { TitleBar } from '@/components/title-bar';
import { useLocks } from '@/features/billing';
import { useProfile } from '@/study/queries';
import { useContentPack } from '@/hooks/use-content';
import { goBack } from '@/common/routes';
import { beginSession } from '../actions';
import { useSession } from '../use-session';
import { RunningSession } from './running-session';
import { SessionSummary } from './session-summary';

/** Makes the queue once, when the screen opens. */
export function ReviewSession({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation();
  const content = useContentPack();
  const profile = useProfile();
  const { openLevels } = useLocks();
  const query = useQuery({
    queryKey: ['review-session', useId()],
    queryFn: () => beginSession(content, profile, openLevels, quiz),
    gcTime: 0,
  });
  if (query.data?.queue.length) return <StartedSession initial={query.data} />;
  const action = { label: t('common.back'), onPress: goBack };
  return (
    <Screen bar={<TitleBar title={t('review.title')} />}>
      <QueryView query={query}>
        {() => <StatePanel glyph="完" message={t('review.nothingToReview')} action={action} />}
      </QueryView>
    </Screen>
  );
}

function StartedSession({ initial }: { initial: RunningReview }) {
  const running = useSession(initial);
  const { queue, answers } = running.session;
  return answers.length < queue.length ? (
    <RunningSession {...running} />
  ) : (
    <SessionSummary session={running.session} onUndo={running.undo} />
  );
}
