import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';
import { becomeSoleWindow } from '@/lib/sole-window';

// The lock is never released, so a second request from this page would wait for ever.
let claim: Promise<void> | undefined;

/** Holds the app back while it is open in another tab. */
export function SoleWindowGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'asking' | 'openElsewhere' | 'insecurePage' | 'sole'>('asking');

  useEffect(() => {
    claim ??= becomeSoleWindow(() => setStatus('openElsewhere'));
    claim.then(
      () => setStatus('sole'),
      () => setStatus('insecurePage'),
    );
  }, []);

  if (status === 'sole') return children;
  if (status === 'asking') return null;
  return (
    <Screen>
      <StatePanel glyph="等" accent="meaning" message={t(`shell.${status}`)} />
    </Screen>
  );
}
