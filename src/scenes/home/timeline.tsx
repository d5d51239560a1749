import {ReactElement} from 'react';
import {View} from 'react-native';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {extensionWindowStart} from '../../rules/deadlines';
import {layout} from '../../styles/layout';
import {themedSheet} from '../../styles/theme';
import {CalendarDay, daysBetween} from '../../utils/calendarDay';

export function Timeline({
  today,
  expiry,
}: {
  today: CalendarDay;
  expiry: CalendarDay;
}): ReactElement {
  const styles = useStyles();
  const {t, spell} = useWording();
  const opens = extensionWindowStart(expiry);
  const open = today >= opens;
  const shaded = open
    ? 1
    : daysBetween(opens, expiry) / daysBetween(today, expiry);
  return (
    <View testID="timeline" style={layout.tightStack}>
      <View style={styles.ends}>
        <Txt variant="caption" ink="muted">
          {t('home.today')}
        </Txt>
        <Txt variant="caption" ink="muted">
          {t('home.timelineEnd')}
        </Txt>
      </View>
      <View style={styles.bar}>
        <View
          testID="extension-window"
          style={[
            styles.window,
            !open && styles.marked,
            {width: `${shaded * 100}%`},
          ]}
        />
      </View>
      <View style={layout.topRow}>
        <View style={[styles.window, styles.swatch]} />
        <Txt variant="caption" fill>
          {t(open ? 'home.windowOpen' : 'home.windowOpens', {
            date: spell(opens),
          })}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themedSheet(palette => ({
  ends: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  window: {backgroundColor: palette.ink.prepare, minWidth: 6},
  marked: {borderLeftWidth: 3, borderLeftColor: palette.ink.text},
  swatch: {width: 10, height: 10, borderRadius: 2, marginTop: 4},
}));
