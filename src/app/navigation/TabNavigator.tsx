import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LedgerScreen } from '../../features/projects';
import type { TabParams } from '../../shared/navigation/routes';
import { Icon, useColors } from '../../shared/ui';
import { AddScreen } from '../screens/AddScreen';
import { HomeScreen } from '../screens/HomeScreen';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} tone={focused ? 'primary' : 'neutral'} size={23} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, fontWeight: '600' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(House)}
      />
      <Tab.Screen
        name="Add"
        component={AddScreen}
        options={createTabOptions(CirclePlus)}
      />
      <Tab.Screen
        name="Ledger"
        component={LedgerScreen}
        options={createTabOptions(ClipboardList)}
      />
    </Tab.Navigator>
  );
}
