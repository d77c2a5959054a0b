import type { CharacterLinks } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { LinkRow } from '@/components/link-row';
import { space } from '@/theme';
import { openCharacter } from '../navigation';
import { headName } from '../wording';
import { PART_SIZE } from './part-branch';
import { PartGlyph } from './part-glyph';

/** Tells how the other script differs, where simplification broke, made or changed a link by sound. */
export function OtherScriptRow({ links: { entry, divergentForm: other, catalogue } }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  if (!entry || !other) return null;
  const isSimplified = entry.id === entry.glyph;
  const head = catalogue.byGlyph.get(other.sounds[0] ?? '');
  const withoutOwn = isSimplified ? 'broken' : 'gained';
  const withoutOthers = isSimplified ? 'made' : 'lost';
  const change = !head ? withoutOthers : entry.sounds.length ? 'changed' : withoutOwn;
  return (
    <>
      <Divider />
      <LinkRow
        leading={<PartGlyph entry={other} size={PART_SIZE} />}
        title={t(`links.otherScript.${isSimplified ? 'traditional' : 'simplified'}`)}
        detail={t(`links.otherScript.${change}`, { form: other.glyph, sound: head ? headName(t, head) : '' })}
        onPress={() => openCharacter(other.glyph)}
        style={styles.row}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: space.xs } });
