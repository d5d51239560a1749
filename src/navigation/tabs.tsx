import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ReactElement} from 'react';
import {useWarmUp} from '../components/warmUp';
import {bundledProcedures, bundledWorkRules} from '../repositories/content';
import {StayOverviewScene} from '../scenes/home/stayOverviewScene';
import {InfoScene} from '../scenes/info/infoScene';
import {PartTimeScene} from '../scenes/part_time/partTimeScene';
import {ProceduresScene} from '../scenes/procedures/proceduresScene';
import {TabRoutes} from './routes';
import {sceneLayout} from './sceneLayout';
import {TabBar} from './tabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  useWarmUp(() => [
    ProceduresScene,
    bundledProcedures(),
    PartTimeScene,
    bundledWorkRules(),
  ]);
  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" getComponent={() => StayOverviewScene} />
      <Tab.Screen name="Procedures" getComponent={() => ProceduresScene} />
      <Tab.Screen name="PartTime" getComponent={() => PartTimeScene} />
      <Tab.Screen name="Info" getComponent={() => InfoScene} />
    </Tab.Navigator>
  );
}
