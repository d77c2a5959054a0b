import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { NotationContext } from '@/hooks/use-notation';
import { ScriptContext } from '@/hooks/use-script';
import { typeface } from '@/theme';
import { expo } from '../../app.json';
import { AppText } from './app-text';
import { HanText } from './han-text';
import { PinyinText } from './pinyin-text';

const [, { android }] = expo.plugins.find((plugin) => plugin[0] === 'expo-font');
const builtIn = (script) =>
  android.fonts.find(({ fontDefinitions }) => fontDefinitions[0].path.includes(script)).fontFamily;

test.each([
  ['simplified', 'PingFang SC'],
  ['traditional', 'PingFang TC'],
])('%s text has a face of its script, alone or within English', (script, onIos) => {
  render(
    <ScriptContext value={script}>
      <HanText>骨</HanText>
      <AppText>
        {2} as in 直角，令 or 𠮷, <Text>not 花 here</Text>
      </AppText>
    </ScriptContext>,
  );
  const fontFamily = Platform.OS === 'ios' ? onIos : builtIn(script);
  for (const run of ['骨', '直角，令', '𠮷', '花']) expect(screen.getByText(run)).toHaveStyle({ fontFamily });
  expect(screen.getByText('2 as in 直角，令 or 𠮷, not 花 here')).toHaveStyle({ fontFamily: typeface.regular });
});

test('text of the other script keeps its own face within English', () => {
  render(
    <AppText>
      Also <HanText script="traditional">體</HanText>
    </AppText>,
  );
  expect(screen.getByText('體')).toHaveStyle({
    fontFamily: Platform.OS === 'ios' ? 'PingFang TC' : builtIn('traditional'),
  });
});

test('on Android zhuyin has the traditional face, in either script', () => {
  render(
    <NotationContext value="zhuyin">
      <PinyinText testID="reading" pinyin="yi1" of={null} />
    </NotationContext>,
  );
  expect(screen.getByTestId('reading')).toHaveStyle({
    fontFamily: Platform.OS === 'ios' ? undefined : builtIn('traditional'),
  });
});
