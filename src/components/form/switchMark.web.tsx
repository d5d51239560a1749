import {ReactElement} from 'react';
import {Icon} from '../icon';

/** The browser's Switch is a control of its own, which may not sit inside another. */
export function SwitchMark({on}: {on: boolean}): ReactElement {
  return (
    <Icon
      name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
      ink={on ? 'blue' : 'muted'}
      size={44}
    />
  );
}
