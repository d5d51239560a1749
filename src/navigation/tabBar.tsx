import {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {Icon} from '../components/icon';
import {Tappable} from '../components/tappable';
import {Txt} from '../components/txt';
import {useWording} from '../components/wording';
import {themedSheet} from '../styles/theme';
import {TabRoutes} from './routes';

const TABS = {
  Home: {label: 'home', testID: 'tab-home', icon: 'home'},
  Procedures: {
    label: 'procedures',
    testID: 'tab-procedures',
    icon: 'clipboard-check',
  },
  PartTime: {
    label: 'partTime',
    testID: 'tab-part-time',
    icon: 'briefcase-clock',
  },
  Info: {label: 'info', testID: 'tab-info', icon: 'information'},
} as const satisfies Record<keyof TabRoutes, object>;

const TabButton = memo(function TabButton({
  name,
  chosen,
  onChoose,
}: {
  name: keyof TabRoutes;
  chosen: boolean;
  onChoose: (name: keyof TabRoutes) => void;
}): ReactElement {
  const styles = useStyles();
  const {t} = useWording();
  const {label, testID, icon} = TABS[name];
  const ink = chosen ? 'blue' : 'muted';
  return (
    <Tappable
      testID={testID}
      // VoiceOver has no word for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={t(`tabs.${label}`)}
      aria-selected={chosen}
      onPress={() => onChoose(name)}
      style={styles.tab}>
      <Icon name={chosen ? icon : `${icon}-outline`} ink={ink} />
      {/* Four labels share the width; the system's own tab bars do not scale either. */}
      <Txt variant="tab" ink={ink} maxFontSizeMultiplier={1} centered>
        {t(`tabs.${label}`)}
      </Txt>
    </Tappable>
  );
});

/** Redraws only the two tabs that change. The library's bar redraws all four, with two icons each. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="tab-bar"
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({name}, index) => (
          <TabButton
            key={name}
            name={name as keyof TabRoutes}
            chosen={index === state.index}
            onChoose={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedSheet(palette => ({
  bar: {
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  tabs: {flexDirection: 'row', minHeight: 55},
  tab: {flex: 1, alignItems: 'center', gap: 2},
}));
