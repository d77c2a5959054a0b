import { sideReadings, taiwanReadings, type SideReading } from '@mandarin/content/regional';
import { useContentQuery } from './use-content';
import { useRegion } from './use-region';

export const useTaiwanReadings = (enabled = true) => useContentQuery(['taiwan-readings'], taiwanReadings, { enabled });

/** The readings that an entry names beside the one of the learner's side. */
export function useSideReadings(): (text: string, pinyin: string) => SideReading[] {
  const region = useRegion();
  const { data } = useTaiwanReadings();
  return (text, pinyin) => (data ? sideReadings(data, text, pinyin, region) : []);
}
