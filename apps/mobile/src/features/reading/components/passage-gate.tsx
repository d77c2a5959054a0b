import {
  readablePassage,
  tierPart,
  type Passage,
  type PassageSummary,
  type ReadableText,
} from '@mandarin/content/passages';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { LockGate } from '@/features/billing';
import { DownloadGate, usePartsDownload } from '@/features/downloads';
import { usePassage, usePassageSummary } from '../queries';

type Show = (text: ReadableText, passage: Passage) => ReactNode;

export function Waiting({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return <Screen bar={<TitleBar title={t('shell.tabs.read')} />}>{children}</Screen>;
}

function Loaded({ id, children }: { id: string; children: Show }) {
  const passage = usePassage(id);
  const text = useMemo(() => passage.data && readablePassage(passage.data), [passage.data]);
  if (text && passage.data) return children(text, passage.data);
  return (
    <Waiting>
      <QueryView query={passage}>{() => null}</QueryView>
    </Waiting>
  );
}

function Downloaded({ summary: { id, tier }, children }: { summary: PassageSummary; children: Show }) {
  const { t } = useTranslation();
  const parts = [tierPart(tier)];
  if (usePartsDownload(parts).status === 'present') return <Loaded id={id}>{children}</Loaded>;
  return (
    <Waiting>
      <DownloadGate parts={parts} what={t('reading.reader.tierPassages', { tier })} />
    </Waiting>
  );
}

/** Shows a screen for a passage once it is known to exist, to be open to the learner and to be on the device. */
export function PassageGate({ id, children }: { id: string; children: Show }) {
  const { t } = useTranslation();
  const query = usePassageSummary(id);
  const gated = (summary: PassageSummary) => (
    <LockGate content={{ tier: summary.tier }}>
      <Downloaded key={id} summary={summary}>
        {children}
      </Downloaded>
    </LockGate>
  );
  if (query.data) return gated(query.data);
  return (
    <Waiting>
      <QueryView query={query} notFound={t('reading.reader.notFound')}>
        {gated}
      </QueryView>
    </Waiting>
  );
}
