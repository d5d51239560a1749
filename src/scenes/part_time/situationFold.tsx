import {ReactElement} from 'react';
import {SwitchRow} from '../../components/form/switchRow';
import {useWording} from '../../components/wording';
import {bundledWorkRules} from '../../repositories/content';
import {relevantSituations, Situation, Worker} from '../../rules/workHours';
import {Fold} from './fold';

interface Props {
  worker: Worker;
  onChange: (situation: Situation) => void;
}

export function SituationFold({worker, onChange}: Props): ReactElement {
  const {t} = useWording();
  const {extraWeekdayHours, minAttendancePercent, minGradeAverage} =
    bundledWorkRules().limits;
  const figures = {
    hours: extraWeekdayHours,
    percent: minAttendancePercent,
    grade: minGradeAverage,
  };
  const keys = relevantSituations(worker);
  const switchedOn = keys.filter(key => worker.situation[key]).length;
  return (
    <Fold
      testID="work-situation"
      icon="school-outline"
      title={t('work.situation.title')}
      note={
        switchedOn > 0
          ? t('work.situation.switchedOn', {count: switchedOn})
          : t('work.situation.optional')
      }>
      {keys.map(key => (
        <SwitchRow
          key={key}
          testID={`situation-${key}`}
          label={t(`work.situation.${key}`, figures)}
          note={
            key === 'extraHours' ? t('work.situation.extraGrounds') : undefined
          }
          on={worker.situation[key]}
          onChange={on => onChange({...worker.situation, [key]: on})}
        />
      ))}
    </Fold>
  );
}
