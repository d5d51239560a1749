import {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {SIZE} from '../styles/sizes';

/** A footer for a screen's main buttons. */
export function ActionBar({children}: {children: ReactNode}): ReactElement {
  return <View style={[layout.column, styles.actions]}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {paddingHorizontal: SIZE.pagePadding, paddingVertical: 8, gap: 4},
});
