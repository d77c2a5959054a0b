import type { ImportChoices } from '@mandarin/study/list-import';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { TextField } from '@/components/text-field';
import type { Preview } from '../preview';

interface ImportOptionsProps {
  preview: Preview;
  choices: ImportChoices;
  nameError: string | null;
  onChange: (change: Partial<ImportChoices>) => void;
}

export function ImportOptions({ preview, choices, nameError, onChange }: ImportOptionsProps) {
  const { t } = useTranslation();
  const { groupCount, hasUngrouped, progressCount } = preview;
  const { name, makesPacksOfGroups, takesProgress } = choices;
  return (
    <>
      {groupCount + Number(hasUngrouped) > 1 && (
        <CheckRow checked={makesPacksOfGroups} onPress={() => onChange({ makesPacksOfGroups: !makesPacksOfGroups })}>
          <AppText variant="strong" style={styles.words}>
            {t('wordLists.makePacks', { count: groupCount })}
          </AppText>
        </CheckRow>
      )}
      {(hasUngrouped || !makesPacksOfGroups) && (
        <TextField
          label={t(makesPacksOfGroups ? 'wordLists.nameForRest' : 'packs.name')}
          hint={t('wordLists.nameHint')}
          error={nameError}
          value={name}
          onChangeText={(typed) => onChange({ name: typed })}
        />
      )}
      {progressCount > 0 && (
        <CheckRow checked={takesProgress} onPress={() => onChange({ takesProgress: !takesProgress })}>
          <View style={styles.words}>
            <AppText variant="strong">{t('wordLists.takeProgress')}</AppText>
            <AppText variant="small" color="softText">
              {t('wordLists.progressDetail', { count: progressCount })}
            </AppText>
          </View>
        </CheckRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
