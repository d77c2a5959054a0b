import { sentencesPart, type ExampleSubject } from '@mandarin/content/sentences';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { useLocks } from '@/features/billing';
import { DownloadGate, usePresentParts } from '@/features/downloads';
import { routes } from '@/common/routes';
import { useKeptState } from '@/hooks/use-kept-state';
import { useExamples } from '../queries';
import { SentenceRow } from './sentence-row';

/** `most` keeps a card that isn't virtualised to a length that scrolls well. */
const ROWS = { first: 3, more: 7, most: 52 };

/** Says where the next examples are, with the way to get them. */
function FurtherLevel({ level, isFirst }: { level: number; isFirst: boolean }) {
  const { t } = useTranslation();
  const isLocked = useLocks().isLocked({ level });
  const where = t(isFirst ? 'sentences.onlyInLevel' : 'sentences.moreInLevel', { level });
  return (
    <>
      <AppText variant="small" color="softText">
        {isLocked ? `${where} ${t('sentences.paid')}` : where}
      </AppText>
      {isLocked ? (
        <RaisedButton
          kind="plain"

          label={t('billing.seePlans')}
          onPress={() => router.push(routes.paywall)}
        />
      ) : (
        <DownloadGate inCard parts={[sentencesPart(level)]} what={t('sentences.part', { level })} />
      )}
    </>
  );
}

/** `levels` are those that have examples of the subject, whether the learner can open them or not. */
export function SentenceList({ subject, levels }: { subject: ExampleSubject; levels: readonly number[] }) {
  const { t } = useTranslation();
  const { isLocked } = useLocks();
  const present = usePresentParts();
  const [shown, setShown] = useKeptState(`sentences ${subject.pinyin}`, ROWS.first);
  const isAtHand = (level: number) => !isLocked({ level }) && present.has(sentencesPart(level));
  const further = levels.find((level) => !isAtHand(level));
  // One row more than is shown tells whether there are more.
  const examples = useExamples(subject, levels.filter(isAtHand), shown + 1);
  return (
    <QueryView query={examples}>
      {(sentences) => {
        const hasMore = sentences.length > shown || examples.isPlaceholderData;
        return (
          <>
            {sentences.slice(0, shown).map((sentence) => (
              <SentenceRow key={sentence.id} sentence={sentence} subject={subject} />
            ))}
            {hasMore && shown < ROWS.most && (
              <RaisedButton kind="plain" label={t('sentences.more')} onPress={() => setShown(shown + ROWS.more)} />
            )}
            {!hasMore && further !== undefined && <FurtherLevel level={further} isFirst={sentences.length === 0} />}
          </>
        );
      }}
    </QueryView>
  );
}
