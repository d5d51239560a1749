import {ReactElement, ReactNode, useState} from 'react';
import {View} from 'react-native';
import {RowsCard} from '../../components/card';
import {IconName} from '../../components/icon';
import {MenuRow} from '../../components/menuRow';
import {layout} from '../../styles/layout';

interface Props {
  title: string;
  icon: IconName;
  note?: string;
  testID?: string;
  children: ReactNode;
}

/** A card that starts folded away. */
export function Fold({children, ...row}: Props): ReactElement {
  const [open, setOpen] = useState(false);

  return (
    <RowsCard>
      <MenuRow {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && <View style={layout.cardBody}>{children}</View>}
    </RowsCard>
  );
}
