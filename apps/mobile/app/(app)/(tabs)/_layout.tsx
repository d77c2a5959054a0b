import { Tabs } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { TABS, TabStrip } from '@/features/shell';
import { layout } from '@/theme';

export default function TabsLayout() {
  const isRail = useWindowDimensions().width >= layout.railFromWidth;
  return (
    <Tabs
      tabBar={(props) => <TabStrip {...props} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
