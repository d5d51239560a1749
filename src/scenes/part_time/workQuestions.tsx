import {TFunction} from 'i18next';
import {ReactElement, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {RowsCard} from '../../components/card';
import {Choices} from '../../components/form/choices';
import {useWording} from '../../components/wording';
import {Program} from '../../models/profile';
import {Period, PERIODS} from '../../models/workRule';
import {bundledWorkRules} from '../../repositories/content';
import {NO_EVIDENCE} from '../../rules/koreanLevel';
import {LevelAnswer} from '../../rules/workHours';
import {ProgramChoices} from '../stay_details/programChoices';
import {WorkAnswers} from './calculatorState';

interface Props {
  program: Program | null;
  level: LevelAnswer;
  period: Period;
  onChange: (changes: Partial<WorkAnswers>) => void;
}

function neededLevel(program: Program | null, t: TFunction): string {
  const {levels} = bundledWorkRules();
  if (program === 'bachelor') {
    return t('work.level.neededByYear', {
      lower: levels.lowerYears.topik,
      upper: levels.upperYears.topik,
    });
  }
  return program
    ? t('work.level.needed', {topik: levels[program].topik})
    : t('work.level.dependsOnProgram');
}

function LevelChoices({
  program,
  level,
  onChange,
}: Omit<Props, 'period'>): ReactElement {
  const {t} = useWording();
  return (
    <Choices
      label={t('work.level.label')}
      hint={neededLevel(program, t)}
      choices={[
        {value: 'met', label: t('work.level.met'), testID: 'level-met'},
        {
          value: 'notMet',
          label: t('work.level.notMet'),
          testID: 'level-not-met',
        },
        {
          value: 'unsure',
          label: t('work.level.unsure'),
          testID: 'level-unsure',
        },
      ]}
      value={level}
      onChange={chosen => onChange({level: chosen, evidence: NO_EVIDENCE})}
    />
  );
}

function PeriodChoices({
  period,
  onChange,
}: Pick<Props, 'period' | 'onChange'>): ReactElement {
  const {t} = useWording();
  return (
    <Choices
      label={t('work.period.label')}
      choices={PERIODS.map(value => ({
        value,
        label: t(`work.period.${value}`),
        testID: `period-${value}`,
      }))}
      value={period}
      onChange={chosen => onChange({period: chosen})}
    />
  );
}

export function WorkQuestions({
  program,
  level,
  period,
  onChange,
}: Props): ReactElement {
  const changeProgram = useCallback(
    (chosen: Program) => onChange({program: chosen}),
    [onChange],
  );
  return (
    <RowsCard>
      <View style={styles.compact}>
        <ProgramChoices
          testPrefix="program"
          value={program}
          onChange={changeProgram}
        />
        <LevelChoices program={program} level={level} onChange={onChange} />
        <PeriodChoices period={period} onChange={onChange} />
      </View>
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  // Questions, answer and notice must share a 640-point screen.
  compact: {padding: 10, gap: 8},
});
