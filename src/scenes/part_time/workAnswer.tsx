import {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../components/announcement';
import {Tinted} from '../../components/banner';
import {Icon, IconName} from '../../components/icon';
import {Txt} from '../../components/txt';
import {useWording, Wording} from '../../components/wording';
import {Period} from '../../models/workRule';
import {WorkBan} from '../../rules/workBans';
import {Allowance} from '../../rules/workHours';
import {layout} from '../../styles/layout';
import {Accent} from '../../styles/palette';
import {useTheme} from '../../styles/theme';
import {describeAllowance, describeBan, explainAllowance} from './workWording';

interface Props {
  /** Null until a program is chosen. */
  allowance: Allowance | null;
  period: Period;
  bars: WorkBan[];
}

interface Shown {
  accent: Accent;
  icon: IconName;
  headline: string;
  lines: string[];
}

const ANSWER_LOOKS: Record<
  Allowance['kind'],
  Pick<Shown, 'accent' | 'icon'>
> = {
  hours: {accent: 'blue', icon: 'clock-outline'},
  unlimited: {accent: 'ok', icon: 'infinity'},
  notPermitted: {accent: 'urgent', icon: 'cancel'},
  unknown: {accent: 'prepare', icon: 'help-circle'},
};

function compose({allowance, period, bars}: Props, wording: Wording): Shown {
  const {t} = wording;
  if (bars.length > 0) {
    const beneath = allowance
      ? [t('work.otherwise', {answer: describeAllowance(allowance, t)})]
      : [];
    return {
      ...ANSWER_LOOKS.notPermitted,
      headline: t('work.answer.notPermitted'),
      lines: [...bars.map(bar => describeBan(bar, wording)), ...beneath],
    };
  }
  if (!allowance) {
    return {
      accent: 'blue',
      icon: 'school-outline',
      headline: t('work.answer.chooseProgram'),
      lines: [],
    };
  }
  const permitted =
    allowance.kind === 'hours' || allowance.kind === 'unlimited';
  return {
    ...ANSWER_LOOKS[allowance.kind],
    headline: describeAllowance(allowance, t),
    lines: [
      explainAllowance(allowance, period, t),
      ...(permitted ? [t('work.permitFirst')] : []),
    ],
  };
}

export function WorkAnswer(props: Props): ReactElement {
  const {accent, icon, headline, lines} = compose(props, useWording());
  const {largeText} = useTheme();
  useAnnouncement([headline, ...lines].join('. '));
  return (
    <Tinted
      testID="work-answer"
      accent={accent}
      role="status"
      aria-live="polite"
      style={styles.compact}>
      <View style={largeText ? layout.wrapRow : styles.headline}>
        <Icon name={icon} ink={accent} />
        <Txt
          testID="work-result"
          variant={props.allowance?.row && !largeText ? 'title' : 'heading'}
          ink={accent}
          style={styles.words}>
          {headline}
        </Txt>
      </View>
      {lines.map(line => (
        <Txt key={line} variant="caption">
          {line}
        </Txt>
      ))}
    </Tinted>
  );
}

const styles = StyleSheet.create({
  compact: {gap: 2, paddingVertical: 8},
  headline: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 32},
  words: {flexShrink: 1},
});
