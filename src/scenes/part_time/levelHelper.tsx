import {TFunction} from 'i18next';
import {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/banner';
import {Choice, Choices} from '../../components/form/choices';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {bundledWorkRules} from '../../repositories/content';
import {
  Certificate,
  CERTIFICATES,
  LevelEvidence,
  LevelFinding,
} from '../../rules/koreanLevel';
import {
  isSharedTotal,
  relevantSituations,
  weekFor,
  Worker,
} from '../../rules/workHours';
import {Fold} from './fold';
import {describeAllowance, describeLevel} from './workWording';

const TOPIK_LEVELS = [1, 2, 3, 4, 5, 6];
const SEJONG_COURSES = [1, 2];

function gradeChoices(
  certificate: Certificate | null,
  t: TFunction,
): Choice<number>[] {
  const lower = {value: 0, label: t('work.helper.lower')};
  switch (certificate) {
    case 'topik':
      return TOPIK_LEVELS.map(value => ({value, label: `TOPIK ${value}`}));
    case 'kiip': {
      const scores = new Map(
        Object.values(bundledWorkRules().levels).map(level => [
          level.kiipStage,
          level.kiipScore,
        ]),
      );
      return [
        lower,
        ...[...scores].map(([stage, score]) => ({
          value: stage,
          label: t('work.helper.kiipGrade', {stage, score}),
        })),
      ];
    }
    case 'sejong':
      return [
        lower,
        ...SEJONG_COURSES.map(course => ({
          value: course,
          label: t('work.helper.sejongGrade', {course}),
        })),
      ];
    case 'english':
      return [
        {value: 1, label: t('common.yes')},
        {value: 0, label: t('common.no')},
      ];
    default:
      return [];
  }
}

/** What a higher level would change. */
function outlook(
  worker: Worker,
  {level, group, certificate}: LevelFinding,
  t: TFunction,
): string[] {
  const book = bundledWorkRules();
  if (level === 'notMet') {
    const week = weekFor(book, {
      ...worker,
      level: 'met',
      situation: {...worker.situation, extraHours: false},
    });
    const figures = {
      topik: book.levels[group].topik,
      weekday: describeAllowance(week.semesterWeekday, t),
    };
    return [
      isSharedTotal(week.semesterWeekday)
        ? t('work.helper.wouldAllowTotal', figures)
        : t('work.helper.wouldAllow', {
            ...figures,
            weekend: describeAllowance(week.weekend, t),
          }),
    ];
  }
  const risesLater =
    level === 'met' && group === 'lowerYears' && certificate !== 'english';
  return [
    ...(risesLater
      ? [t('work.helper.risesLater', {topik: book.levels.upperYears.topik})]
      : []),
    ...(relevantSituations(worker).includes('extraHours')
      ? [t('work.helper.extraPossible', {hours: book.limits.extraWeekdayHours})]
      : []),
  ];
}

const FINDING_LOOKS = {
  met: {accent: 'ok', icon: 'check-circle'},
  notMet: {accent: 'prepare', icon: 'alert'},
  unsure: {accent: 'prepare', icon: 'help-circle'},
} as const;

function Finding({
  worker,
  finding,
}: {
  worker: Worker;
  finding: LevelFinding;
}): ReactElement {
  const {t} = useWording();
  const {level, group, certificate} = finding;
  const required = t('work.helper.requires', {
    group: t(`work.groups.${group}`),
    level: describeLevel(bundledWorkRules().levels[group], t),
  });
  const why =
    level === 'met' && certificate === 'english'
      ? t('work.helper.englishCounts')
      : required;
  return (
    <Banner
      testID="level-finding"
      {...FINDING_LOOKS[level]}
      title={t(`work.helper.finding.${level}`)}
      text={why}>
      {outlook(worker, finding, t).map(line => (
        <Txt key={line} variant="label">
          {line}
        </Txt>
      ))}
    </Banner>
  );
}

interface Props {
  worker: Worker;
  evidence: LevelEvidence;
  finding: LevelFinding | null;
  onChange: (evidence: LevelEvidence) => void;
}

function HelperQuestions({
  worker,
  evidence,
  finding,
  onChange,
}: Props): ReactElement {
  const {t} = useWording();
  const {certificate} = evidence;
  const grades = gradeChoices(certificate, t);
  return (
    <>
      {worker.program === 'bachelor' && (
        <Choices
          label={t('work.helper.year')}
          choices={(['lowerYears', 'upperYears'] as const).map(value => ({
            value,
            label: t(`work.groups.${value}`),
            testID: `year-${value}`,
          }))}
          value={evidence.year}
          onChange={year => onChange({...evidence, year})}
        />
      )}
      <Choices
        look="grid"
        label={t('work.helper.certificate')}
        hint={t('work.helper.anyOne')}
        choices={CERTIFICATES.map(value => ({
          value,
          label: t(`work.helper.certificates.${value}`),
          testID: `certificate-${value}`,
        }))}
        value={certificate}
        onChange={chosen =>
          onChange({...evidence, certificate: chosen, grade: null})
        }
      />
      {certificate !== null && certificate !== 'none' && (
        <Choices
          look={certificate === 'topik' ? 'grid' : 'segments'}
          label={t(`work.helper.gradeQuestions.${certificate}`)}
          hint={
            certificate === 'english'
              ? t('work.level.english', {
                  scores: bundledWorkRules().englishScores,
                })
              : undefined
          }
          choices={grades.map(choice => ({
            ...choice,
            testID: `grade-${choice.value}`,
          }))}
          value={evidence.grade}
          onChange={grade => onChange({...evidence, grade})}
        />
      )}
      {finding && (
        <View aria-live="polite">
          <Finding worker={worker} finding={finding} />
        </View>
      )}
    </>
  );
}

export function LevelHelper(props: Props): ReactElement {
  const {t} = useWording();
  return (
    <Fold testID="level-helper" icon="translate" title={t('work.helper.title')}>
      <HelperQuestions {...props} />
    </Fold>
  );
}
