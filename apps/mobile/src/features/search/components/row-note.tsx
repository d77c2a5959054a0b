import { inOneScript } from '@mandarin/content/notes';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';

/** A few words on when a row's word or phrase is used. */
export function RowNote({ note }: { note: string }) {
  const write = useReadingWriter();
  return (
    <AppText variant="small" color="meaning" style={styles.note}>
      {write.prose(inOneScript(note, useScript()))}
    </AppText>
  );
}

// A note may hold pinyin, whose ǐ and ǒ Nunito lacks.
const styles = StyleSheet.create({ note: { width: '100%', fontFamily: 'System' } });
