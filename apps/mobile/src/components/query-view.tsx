import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { routes } from '@/common/routes';
import { space, usePalette } from '@/theme';
import { StatePanel } from './state-panel';

/** Most reads are over by then, and a spinner would only flash and hold up what it stands for. */
const PATIENCE_MS = 300;

export function Loading() {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return <View style={styles.loading} />;
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} size="large" style={styles.loading} />
  );
}

export function NotFound({ message }: { message?: string }) {
  const { t } = useTranslation();
  const action = { label: t('common.goHome'), onPress: () => router.dismissTo(routes.home) };
  return <StatePanel glyph="空" accent="meaning" message={message ?? t('common.notFound')} action={action} />;
}

interface QueryViewProps<Data> {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => unknown };
  /** What to say when the query finds nothing (null). */
  notFound?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is loading, failed or found nothing. */
export function QueryView<Data>({ query, notFound, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data === null) return <NotFound message={notFound} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <StatePanel glyph="等" accent="danger" message={t('common.loadFailed')} action={action} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xxl } });
