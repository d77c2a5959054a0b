import type { GlyphInfo } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import type { Note } from '@mandarin/content/notes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { QueryView } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { LockGate } from '@/features/billing';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useKeptState } from '@/hooks/use-kept-state';
import { relief, space, themedStyles } from '@/theme';
import { useNotes } from '../queries';
import { Markdown } from './markdown';

function FoldingNote({ note, startsOpen }: { note: Note; startsOpen: boolean }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useKeptState(`note ${note.kind} ${note.title}`, startsOpen);
  return (
    <View style={styles.note}>
      <LinkRow
        title={note.title ? write.prose(note.title) : t(`notes.kind.${note.kind}`)}
        detail={t(`notes.origin.${note.kind}`)}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="softText" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Markdown source={note.markdown} />}
    </View>
  );
}

function NotesCard({ subject }: { subject: string }) {
  const { t } = useTranslation();
  return (
    <RaisedCard title={t('notes.title')}>
      <QueryView query={useNotes(subject)}>
        {(notes) =>
          notes.map((note, index) => (
            // Six patterns with their examples would push the sentences far down.
            <FoldingNote key={index} note={note} startsOpen={index === 0 && note.kind !== 'grammar'} />
          ))
        }
      </QueryView>
    </RaisedCard>
  );
}

/** Usage, grammar and vocabulary notes. Only a taught character has any. */
export function CharacterNotes({ info: { id, level } }: { info: GlyphInfo }) {
  const { t } = useTranslation();
  if (level === null) return null;
  return (
    <LockGate content={{ level }} section={t('notes.title')}>
      <NotesCard subject={id} />
    </LockGate>
  );
}

/** The usage notes that explain a word. Most words have none. */
export function WordNotes({ entry: { simplified, hskLevel } }: { entry: Entry }) {
  const { t } = useTranslation();
  if (!useNotes(simplified).data?.length) return null;
  return (
    <LockGate content={{ level: hskLevel ?? 1 }} section={t('notes.title')}>
      <NotesCard subject={simplified} />
    </LockGate>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { gap: space.sm, paddingTop: space.sm, borderTopWidth: relief.border / 2, borderTopColor: palette.border },
}));
