import {TFunction} from 'i18next';
import {Wording} from '../../components/wording';
import {i18n} from '../../managers/translator';
import {ConditionId, Period, RequiredLevel} from '../../models/workRule';
import {bundledWorkRules} from '../../repositories/content';
import {WorkBan} from '../../rules/workBans';
import {Allowance, isSharedTotal} from '../../rules/workHours';

export function describeAllowance(allowance: Allowance, t: TFunction): string {
  return allowance.kind === 'hours'
    ? t('work.answer.hours', {count: allowance.hours})
    : t(`work.answer.${allowance.kind}`);
}

/** The line under the headline: which days it covers, or why there is no figure. */
export function explainAllowance(
  allowance: Allowance,
  period: Period,
  t: TFunction,
): string {
  if (allowance.kind === 'unknown') {
    return t(`work.why.${allowance.reason}`);
  }
  if (allowance.kind === 'notPermitted') {
    return t('work.why.notPermitted');
  }
  return t(`work.scope.${isSharedTotal(allowance) ? 'sharedTotal' : period}`);
}

export function describeBan(bar: WorkBan, {t, spell}: Wording): string {
  const {waitMonths, minAttendancePercent, minGradeAverage} =
    bundledWorkRules().limits;
  return bar.reason === 'waiting'
    ? t('work.bars.waiting', {months: waitMonths, date: spell(bar.through)})
    : t(`work.bars.${bar.reason}`, {
        percent: minAttendancePercent,
        grade: minGradeAverage,
      });
}

export function describeCondition(
  id: ConditionId,
  {pick, language}: Wording,
): string {
  const {conditions, limits} = bundledWorkRules();
  const figures = {
    months: limits.waitMonths,
    percent: limits.minAttendancePercent,
    grade: limits.minGradeAverage,
  };
  return i18n.services.interpolator.interpolate(
    pick(conditions[id]),
    figures,
    language,
    {},
  );
}

/** Every certificate that meets a level; any one is enough. */
export function describeLevel(level: RequiredLevel, t: TFunction): string {
  return [
    `TOPIK ${level.topik}`,
    t('work.level.kiip', {stage: level.kiipStage, score: level.kiipScore}),
    ...(level.sejongIntermediate === null
      ? []
      : [t('work.level.sejong', {course: level.sejongIntermediate})]),
  ].join(' / ');
}
