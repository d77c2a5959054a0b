import { taiwanReading, type LocalReading } from '@mandarin/content/regional';
import type { Region } from '@mandarin/content/text';
import { useCallback, useState, type ReactNode } from 'react';
import { LocalReadingContext } from '@/hooks/use-local-reading';
import { RegionContext } from '@/hooks/use-region';
import { useTaiwanReadings } from '@/hooks/use-taiwan-readings';

/** Gives every screen the learner's region and its readings. */
export function RegionProvider({ region, children }: { region: Region; children: ReactNode }) {
  const isTaiwan = region === 'taiwan';
  const { data, isPending } = useTaiwanReadings(isTaiwan);
  const readings = isTaiwan ? data : undefined;
  const localReading = useCallback<LocalReading>(
    (text, pinyin) => (readings ? taiwanReading(readings, text, pinyin) : pinyin),
    [readings],
  );
  // The first screen must not show or say the wrong reading, but a change of the setting must not close Settings.
  const [startedInTaiwan] = useState(isTaiwan);
  if (startedInTaiwan && isTaiwan && isPending) return null;
  return (
    <RegionContext value={region}>
      <LocalReadingContext value={localReading}>{children}</LocalReadingContext>
    </RegionContext>
  );
}
