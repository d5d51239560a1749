import {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tinted} from '../../components/banner';
import {Card} from '../../components/card';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {Period} from '../../models/workRule';
import {Allowance, isSharedTotal, WorkWeek} from '../../rules/workHours';
import {layout} from '../../styles/layout';
import {Accent} from '../../styles/palette';
import {useTheme} from '../../styles/theme';

const ACCENTS: Record<Allowance['kind'], Accent> = {
  hours: 'blue',
  unlimited: 'ok',
  notPermitted: 'urgent',
  unknown: 'prepare',
};

/** One box is one limit, so a shared total is drawn as one box across its days. */
function LimitBox({
  periods,
  allowance,
}: {
  periods: [Period, ...Period[]];
  allowance: Allowance;
}): ReactElement {
  const {t} = useWording();
  const {largeText} = useTheme();
  const accent = ACCENTS[allowance.kind];
  const days =
    periods.length > 1 ? t('work.week.together') : t(`work.week.${periods[0]}`);
  return (
    <Tinted
      accessible
      testID={`week-${periods.join('-')}`}
      accent={accent}
      style={[styles.box, !largeText && {flex: periods.length}]}>
      <Txt variant="caption" centered>
        {days}
      </Txt>
      <Txt variant="label" ink={accent} centered>
        {allowance.kind === 'hours'
          ? t(allowance.sharedTotal ? 'work.week.total' : 'work.week.hours', {
              count: allowance.hours,
            })
          : t(`work.answer.${allowance.kind}`)}
      </Txt>
    </Tinted>
  );
}

export function WeekPicture({week}: {week: WorkWeek}): ReactElement {
  const {largeText} = useTheme();
  return (
    <View style={largeText ? layout.tightStack : styles.across}>
      {isSharedTotal(week.semesterWeekday) ? (
        <LimitBox
          periods={['semesterWeekday', 'weekend']}
          allowance={week.semesterWeekday}
        />
      ) : (
        <>
          <LimitBox
            periods={['semesterWeekday']}
            allowance={week.semesterWeekday}
          />
          <LimitBox periods={['weekend']} allowance={week.weekend} />
        </>
      )}
      <LimitBox periods={['vacation']} allowance={week.vacation} />
    </View>
  );
}

export function WeekCard({
  week,
  barred,
}: {
  week: WorkWeek;
  barred: boolean;
}): ReactElement {
  const {t} = useWording();
  return (
    <Card testID="work-week" title={t('work.week.title')} icon="calendar">
      {barred && (
        <Txt variant="label" ink="urgent">
          {t('work.week.barred')}
        </Txt>
      )}
      <WeekPicture week={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  across: {flexDirection: 'row', gap: 4},
  box: {
    paddingHorizontal: 2,
    paddingVertical: 8,
    gap: 2,
    justifyContent: 'space-between',
  },
});
