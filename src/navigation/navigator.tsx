import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, ReactElement, useMemo} from 'react';
import {Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {useTracker} from '../redux/hooks';
import {ContactsScene} from '../scenes/contacts/contactsScene';
import {ConverterScene} from '../scenes/gpa/converterScene';
import {TermScene} from '../scenes/gpa/termScene';
import {TermsScene} from '../scenes/gpa/termsScene';
import {GuideScene} from '../scenes/guides/guideScene';
import {GuidesScene} from '../scenes/guides/guidesScene';
import {LinkScene} from '../scenes/links/linkScene';
import {LinksScene} from '../scenes/links/linksScene';
import {WorkRulesScene} from '../scenes/part_time/workRulesScene';
import {ProcedureScene} from '../scenes/procedures/procedureScene';
import {SettingsScene} from '../scenes/settings/settingsScene';
import {StayScene} from '../scenes/stay_details/stayScene';
import {useTheme} from '../styles/theme';
import {linking} from './linking';
import {StackRoutes} from './routes';
import {sceneLayout} from './sceneLayout';
import {MainTabs} from './tabs';

// Already on for phones. It takes hidden tabs out of the layout and the focus order.
if (Platform.OS === 'web') {
  enableScreens();
}

const Stack = createNativeStackNavigator<StackRoutes>();

export const Navigator = memo(function Navigator(): ReactElement {
  const {palette} = useTheme();
  const erasures = useTracker(state => state.storage.erasures);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: {
        primary: palette.ink.blue,
        background: palette.page,
        card: palette.card,
        text: palette.ink.text,
        border: palette.hairline,
        notification: palette.ink.urgent,
      },
    }),
    [palette],
  );
  // `getComponent` with inline requires loads a scene, and its libraries, on first visit.
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={sceneLayout}>
        {/* A new key starts again from Home, so that no screen remembers what was typed in it. */}
        <Stack.Group navigationKey={`cleared-${erasures}`}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Stay" getComponent={() => StayScene} />
          <Stack.Screen name="Procedure" getComponent={() => ProcedureScene} />
          <Stack.Screen name="WorkRules" getComponent={() => WorkRulesScene} />
          <Stack.Screen
            name="GpaConverter"
            getComponent={() => ConverterScene}
          />
          <Stack.Screen name="GpaTerms" getComponent={() => TermsScene} />
          <Stack.Screen name="GpaTerm" getComponent={() => TermScene} />
          <Stack.Screen name="Guides" getComponent={() => GuidesScene} />
          <Stack.Screen name="Guide" getComponent={() => GuideScene} />
          <Stack.Screen name="Contacts" getComponent={() => ContactsScene} />
          <Stack.Screen name="Links" getComponent={() => LinksScene} />
          <Stack.Screen name="Link" getComponent={() => LinkScene} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScene} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
