import {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {Tappable} from '../tappable';
import {Txt} from '../txt';
import {SwitchMark} from './switchMark';

interface Props {
  label: string;
  note?: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID?: string;
}

export function SwitchRow({
  label,
  note,
  on,
  onChange,
  testID,
}: Props): ReactElement {
  return (
    <Tappable
      testID={testID}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={layout.row}>
      <View style={layout.fill}>
        <Txt>{label}</Txt>
        {note !== undefined && (
          <Txt variant="caption" ink="muted">
            {note}
          </Txt>
        )}
      </View>
      <SwitchMark on={on} />
    </Tappable>
  );
}
