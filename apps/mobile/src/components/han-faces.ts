import type { Notation, Script } from '@mandarin/content/text';
import { Platform } from 'react-native';

export const HAN_LANGUAGE: Record<Script, string> = { simplified: 'zh-Hans', traditional: 'zh-Hant' };

/**
 * 骨 and 直 have other shapes in China, Taiwan and Japan. React Native gives a phone's text no language, so the face
 * has to choose. Android's are built into the app (app.json).
 */
export const HAN_FACE = Platform.select<Record<Script, string>>({
  ios: { simplified: 'PingFang SC', traditional: 'PingFang TC' },
  android: { simplified: 'Noto Sans SC', traditional: 'Noto Sans TC' },
  // Unless a font is named, a browser asks the system for one at each new character, which is half of a grid's layout.
  default: {
    simplified: 'System, "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC"',
    traditional: 'System, "PingFang TC", "Microsoft JhengHei", "Noto Sans CJK TC"',
  },
});

/** For text that can't be cut into runs. Android's faces have no letters, so they leave those to the system font. */
export const letterlessFace = (script: Script): string | undefined =>
  Platform.OS === 'android' ? HAN_FACE[script] : undefined;

export const READING_FACE: Record<Notation, string | undefined> = {
  pinyin: undefined,
  zhuyin: letterlessFace('traditional'),
};
