import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { LinkRow } from './link-row';

interface TaskRowProps {
  title: string;
  detail: string;
  icon: IconName;
  busy: boolean;
  error: string | null;
  onPress: () => void;
}

/** A row that does something in place, and shows that it is working or has failed. */
export function TaskRow({ icon, busy, error, ...row }: TaskRowProps) {
  const palette = usePalette();
  const trailing = busy ? (
    <ActivityIndicator aria-hidden color={palette.primary} />
  ) : (
    <Icon name={icon} color="softText" />
  );
  return (
    <>
      <LinkRow {...row} aria-busy={busy} disabled={busy} trailing={trailing} />
      {error !== null && <ErrorText>{error}</ErrorText>}
    </>
  );
}
