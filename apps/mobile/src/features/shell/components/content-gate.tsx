import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';
import { ContentPackContext } from '@/hooks/use-content';
import { openContent, useContentState } from '@/lib/content/open-content';
import { showNotice } from '@/common/notices';
import { keepOfflineCopy } from '@/lib/offline-copy';

/** Shows the app once the content pack is open, and a way to retry whenever a bundled part of it fails. */
export function ContentGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { pack, fault } = useContentState();

  useEffect(() => {
    // Mounted again after a crash, the gate keeps the pack: opening it anew would lose the screen that was open.
    if (!useContentState.getState().pack) void openContent();
  }, []);
  useEffect(() => {
    void keepOfflineCopy((apply) =>
      showNotice({ text: t('shell.updateReady'), action: { label: t('shell.update'), onPress: apply } }),
    );
  }, [t]);

  if (!fault) return pack && <ContentPackContext value={pack}>{children}</ContentPackContext>;
  return (
    <Screen>
      <StatePanel
        glyph="缺"
        accent="danger"
        message={t(`shell.contentFault.${fault.fault}`)}
        action={{ label: t('common.retry'), onPress: () => void openContent() }}
      />
    </Screen>
  );
}
