import {ReactElement, useState} from 'react';
import {BelowTheFold} from '../../components/belowTheFold';
import {Bullets} from '../../components/bullets';
import {Card} from '../../components/card';
import {useWording} from '../../components/wording';
import {Program} from '../../models/profile';
import {Period} from '../../models/workRule';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {bundledWorkRules} from '../../repositories/content';
import {assessLevel, NO_EVIDENCE} from '../../rules/koreanLevel';
import {barsToWork} from '../../rules/workBars';
import {conditionsFor} from '../../rules/workConditions';
import {LevelAnswer, NO_SITUATION, weekFor} from '../../rules/workHours';
import {useTheme} from '../../styles/theme';
import {Page} from '../shell/page';
import {AskSchool} from './askSchool';
import {LevelHelper} from './levelHelper';
import {OfferCheck} from './offerCheck';
import {SituationFold} from './situationFold';
import {WeekCard} from './weekPicture';
import {WorkAnswer} from './workAnswer';
import {WorkNotice} from './workNotice';
import {WorkQuestions} from './workQuestions';
import {describeCondition} from './workWording';

const ANSWER_INDEX = 1;

export function PartTimeScene(): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {largeText} = useTheme();
  const book = bundledWorkRules();
  const stay = useTracker(selectStayDetails);
  const today = useTracker(selectToday);
  const [chosenProgram, setProgram] = useState<Program | null>(null);
  const [statedLevel, setStatedLevel] = useState<LevelAnswer>('unsure');
  const [evidence, setEvidence] = useState(NO_EVIDENCE);
  const [period, setPeriod] = useState<Period>('semesterWeekday');
  const [situation, setSituation] = useState(NO_SITUATION);

  const program = chosenProgram ?? stay.program;
  // Derived, so that a certificate is judged afresh when the program changes.
  const finding = program && assessLevel(book, program, evidence);
  const level = finding?.level ?? statedLevel;
  const worker = program && {program, level, situation};
  const week = worker && weekFor(book, worker);
  const allowance = week && week[period];
  const bars = barsToWork(book, worker, stay, today);

  return (
    <Page
      aboveTabs
      title={t('work.title')}
      stickyIndex={largeText ? undefined : ANSWER_INDEX}
      footer={
        <WorkNotice
          source={program === 'language' ? 'universities' : 'ministry'}
        />
      }>
      <WorkQuestions
        program={program}
        level={level}
        period={period}
        onProgram={setProgram}
        onLevel={stated => {
          setStatedLevel(stated);
          setEvidence(NO_EVIDENCE);
        }}
        onPeriod={setPeriod}
      />
      <WorkAnswer allowance={allowance} period={period} bars={bars} />
      {worker && week && allowance && (
        <BelowTheFold>
          <LevelHelper
            worker={worker}
            evidence={evidence}
            finding={finding}
            onChange={changed => {
              setEvidence(changed);
              setStatedLevel('unsure');
            }}
          />
          {allowance.kind === 'unknown' && (
            <AskSchool
              program={worker.program}
              period={period}
              reason={allowance.reason}
            />
          )}
          <SituationFold worker={worker} onChange={setSituation} />
          {level !== 'unsure' && (
            <WeekCard week={week} barred={bars.length > 0} />
          )}
          <OfferCheck week={week} period={period} bars={bars} />
          <Card
            testID="work-conditions"
            title={t('work.conditions')}
            icon="file-document-outline">
            <Bullets
              items={conditionsFor(worker, allowance, stay).map(id =>
                describeCondition(id, wording),
              )}
            />
          </Card>
        </BelowTheFold>
      )}
    </Page>
  );
}
