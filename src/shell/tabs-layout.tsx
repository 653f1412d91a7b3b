import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';

import { HasTabBarContext, TabBar, type TabDefinition } from '@/ui/tab-bar';

const TABS: readonly TabDefinition[] = [
  { routeName: '(projects)', label: 'Projects', icon: LayoutGrid },
  { routeName: 'sql', label: 'SQL', icon: SquareTerminal },
  { routeName: 'playbooks', label: 'Playbooks', icon: BookOpen },
  { routeName: 'orgs', label: 'Orgs', icon: Building2 },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value={true}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
