import {ReactElement} from 'react';
import {Switch, View} from 'react-native';
import {useTheme} from '../../styles/theme';

/** Only the look of a switch: its row takes the tap and speaks for it. */
export function SwitchMark({on}: {on: boolean}): ReactElement {
  const {palette} = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor="#ffffff"
        trackColor={{true: palette.ink.blue, false: palette.inputBorder}}
      />
    </View>
  );
}
