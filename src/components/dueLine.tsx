import {TFunction} from 'i18next';
import {ReactElement} from 'react';
import {Countdown} from '../rules/deadlines';
import {isWeekend} from '../utils/calendarDay';
import {Txt} from './txt';
import {useWording} from './wording';

export function describeDaysLeft(daysLeft: number, t: TFunction): string {
  if (daysLeft === 0) {
    return t('deadline.lastDay');
  }
  return daysLeft > 0
    ? t('deadline.daysLeft', {count: daysLeft})
    : t('deadline.overdue', {count: -daysLeft});
}

/** A deadline never moves to Monday. */
export function WeekendWarning({
  countdown,
}: {
  countdown: Countdown;
}): ReactElement | null {
  const {t} = useWording();
  return countdown.daysLeft >= 0 && isWeekend(countdown.date) ? (
    <Txt variant="caption" ink="prepare">
      {t('deadline.weekend')}
    </Txt>
  ) : null;
}

interface Props {
  countdown: Countdown;
  done: boolean;
  red: boolean;
  testID?: string;
}

export function DueLine({countdown, done, red, testID}: Props): ReactElement {
  const {t, spell} = useWording();
  const due = t('deadline.due', {date: spell(countdown.date)});
  const warn = red && !done;
  return (
    <>
      <Txt
        testID={testID}
        variant={warn ? 'label' : 'caption'}
        ink={warn ? 'urgent' : 'muted'}>
        {done ? due : `${due} · ${describeDaysLeft(countdown.daysLeft, t)}`}
      </Txt>
      {!done && <WeekendWarning countdown={countdown} />}
    </>
  );
}
