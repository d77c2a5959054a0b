import type { CharacterLinks } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { LinkRow } from '@/components/link-row';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { space } from '@/theme';
import { openCharacter } from '../navigation';
import { describeOtherScript } from '../wording';
import { PART_SIZE } from './part-branch';
import { PartGlyph } from './part-glyph';

/** Tells how the other script differs, where simplification broke, made or changed a link by sound. */
export function OtherScriptRow({ links }: { links: CharacterLinks }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const { entry, divergentForm: other } = links;
  if (!entry || !other) return null;
  const isSimplified = entry.id === entry.glyph;
  return (
    <>
      <Divider />
      <LinkRow
        leading={<PartGlyph entry={other} size={PART_SIZE} />}
        title={t(`links.otherScript.${isSimplified ? 'traditional' : 'simplified'}`)}
        detail={describeOtherScript(t, write, links)}
        onPress={() => openCharacter(other.glyph)}
        style={styles.row}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: space.xs } });
