import {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tinted} from '../../components/banner';
import {Icon, IconName} from '../../components/icon';
import {LiveRegion} from '../../components/liveRegion';
import {Txt} from '../../components/txt';
import {Allowance} from '../../rules/workHours';
import {OfferVerdict} from '../../rules/workOffer';
import {layout} from '../../styles/layout';
import {Accent} from '../../styles/palette';
import {useTheme} from '../../styles/theme';

export type ResultKind = Allowance['kind'] | OfferVerdict['kind'] | 'question';

export const RESULT_LOOKS: Record<
  ResultKind,
  {accent: Accent; icon: IconName}
> = {
  question: {accent: 'blue', icon: 'school-outline'},
  hours: {accent: 'blue', icon: 'clock-outline'},
  unlimited: {accent: 'ok', icon: 'infinity'},
  within: {accent: 'ok', icon: 'check-circle'},
  depends: {accent: 'prepare', icon: 'alert'},
  unknown: {accent: 'prepare', icon: 'help-circle'},
  over: {accent: 'urgent', icon: 'alert'},
  atLeastOver: {accent: 'urgent', icon: 'alert'},
  notPermitted: {accent: 'urgent', icon: 'cancel'},
};

export interface Result {
  kind: ResultKind;
  headline: string;
  lines: string[];
}

interface Props {
  result: Result | null;
  testID: string;
  headlineTestID: string;
  large?: boolean;
  /** What she can do next. */
  children: ReactNode;
}

export function ResultBox({
  result,
  testID,
  headlineTestID,
  large,
  children,
}: Props): ReactElement {
  const {largeText} = useTheme();
  const {accent, icon} = RESULT_LOOKS[result?.kind ?? 'question'];
  return (
    <LiveRegion
      testID={testID}
      role="status"
      spoken={
        result ? [result.headline, ...result.lines].join('. ') : undefined
      }>
      {result && (
        <Tinted accent={accent} style={styles.compact}>
          <View style={largeText ? layout.wrapRow : styles.headline}>
            <Icon name={icon} ink={accent} />
            <Txt
              testID={headlineTestID}
              variant={large && !largeText ? 'title' : 'heading'}
              ink={accent}
              style={styles.words}>
              {result.headline}
            </Txt>
          </View>
          {result.lines.map(line => (
            <Txt key={line} variant="caption">
              {line}
            </Txt>
          ))}
          {children}
        </Tinted>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  compact: {gap: 4, paddingVertical: 8},
  headline: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 32},
  words: {flexShrink: 1},
});
