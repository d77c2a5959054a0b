import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { Waiting } from '@/features/reading';
import { useOwnText } from '../queries';

type Opened = NonNullable<ReturnType<typeof useOwnText>['data']>;

/** Shows a screen for one of the learner's texts once it is read from the device. */
export function OwnTextGate({ id, children }: { id: string; children: (opened: Opened) => ReactNode }) {
  const { t } = useTranslation();
  const query = useOwnText(id);
  if (query.data) return children(query.data);
  return (
    <Waiting>
      <QueryView query={query} notFound={t('ownTexts.notFound')}>
        {children}
      </QueryView>
    </Waiting>
  );
}
