import {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';

/** A page that needs no navigator, for when the app itself is in trouble. */
export function BarePage({children}: {children: ReactNode}): ReactElement {
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={[layout.column, layout.pageBody]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
