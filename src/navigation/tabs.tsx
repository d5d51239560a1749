import {
  BottomTabBar,
  BottomTabBarProps,
  BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, IconName} from '../components/icon';
import {useWording} from '../components/wording';
import {StayOverviewScene} from '../scenes/home/stayOverviewScene';
import {InfoScene} from '../scenes/info/infoScene';
import {PartTimeScene} from '../scenes/part_time/partTimeScene';
import {ProceduresScene} from '../scenes/procedures/proceduresScene';
import {guardScene} from '../scenes/shell/crashGuard';
import {useTheme} from '../styles/theme';
import {typeface} from '../styles/typeface';
import {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 56;

const tabOptions = (
  label: string,
  testID: string,
  chosen: IconName,
  idle: IconName,
): BottomTabNavigationOptions => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarButtonTestID: testID,
  tabBarIcon: ({focused}) => (
    <Icon name={focused ? chosen : idle} ink={focused ? 'blue' : 'muted'} />
  ),
});

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <View role="navigation">
    <BottomTabBar {...props} />
  </View>
);

export function MainTabs(): ReactElement {
  const {t, language} = useWording();
  const {palette} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guardScene}
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.ink.blue,
        tabBarInactiveTintColor: palette.ink.muted,
        tabBarLabelPosition: 'below-icon',
        // Four labels share the width; the system's own tab bars do not scale either.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontSize: 12,
          lineHeight: 16,
          fontWeight: undefined,
          ...typeface(language, true),
        },
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Home"
        getComponent={() => StayOverviewScene}
        options={tabOptions(t('tabs.home'), 'tab-home', 'home', 'home-outline')}
      />
      <Tab.Screen
        name="Procedures"
        getComponent={() => ProceduresScene}
        options={tabOptions(
          t('tabs.procedures'),
          'tab-procedures',
          'clipboard-check',
          'clipboard-check-outline',
        )}
      />
      <Tab.Screen
        name="PartTime"
        getComponent={() => PartTimeScene}
        options={tabOptions(
          t('tabs.partTime'),
          'tab-part-time',
          'briefcase-clock',
          'briefcase-clock-outline',
        )}
      />
      <Tab.Screen
        name="Info"
        getComponent={() => InfoScene}
        options={tabOptions(
          t('tabs.info'),
          'tab-info',
          'information',
          'information-outline',
        )}
      />
    </Tab.Navigator>
  );
}
