import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ReactElement, useState} from 'react';
import {Modal, TextInput} from 'react-native';
import {useWarmUp} from '../components/warmUp';
import {StayOverviewScene} from '../scenes/home/stayOverviewScene';
import {InfoScene} from '../scenes/info/infoScene';
import {PartTimeScene} from '../scenes/part_time/partTimeScene';
import {ProceduresScene} from '../scenes/procedures/proceduresScene';
import {TabRoutes} from './routes';
import {sceneLayout} from './sceneLayout';
import {TabBar} from './tabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  const [lazy, setLazy] = useState(true);
  useWarmUp(() => {
    setLazy(false);
    return [Modal, TextInput];
  });
  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false, lazy}}>
      <Tab.Screen name="Home" getComponent={() => StayOverviewScene} />
      <Tab.Screen name="Procedures" getComponent={() => ProceduresScene} />
      <Tab.Screen name="PartTime" getComponent={() => PartTimeScene} />
      <Tab.Screen name="Info" getComponent={() => InfoScene} />
    </Tab.Navigator>
  );
}
