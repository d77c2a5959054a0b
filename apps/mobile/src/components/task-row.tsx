import { ActivityIndicator } from 'react-native-paper';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { LinkRow } from './link-row';
import { layout } from '@/theme';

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
  const trailing = busy ? <ActivityIndicator aria-hidden size={layout.icon} /> : <Icon name={icon} color="softText" />;
  return (
    <>
      <LinkRow {...row} aria-busy={busy} disabled={busy} trailing={trailing} />
      {error !== null && <ErrorText>{error}</ErrorText>}
    </>
  );
}
