import {ReactElement, ReactNode} from 'react';
import {Bullets} from '../../components/bullets';
import {Card} from '../../components/card';
import {useWording} from '../../components/wording';
import {LevelEvidence} from '../../rules/koreanLevel';
import {AskSchool} from './askSchool';
import {WorkAnswers, WorkOutcome} from './calculatorState';
import {LevelHelper} from './levelHelper';
import {OfferCheck} from './offerCheck';
import {SituationFold} from './situationFold';
import {WeekCard} from './weekPicture';
import {describeCondition} from './workWording';

interface Props {
  outcome: WorkOutcome;
  evidence: LevelEvidence;
  onChange: (changes: Partial<WorkAnswers>) => void;
}

function QuestionForSchool({worker, week, period}: WorkOutcome): ReactNode {
  const allowance = week?.[period];
  return (
    worker &&
    allowance?.kind === 'unknown' && (
      <AskSchool
        program={worker.program}
        period={period}
        reason={allowance.reason}
      />
    )
  );
}

function Consequences({
  worker,
  week,
  period,
  bars,
  conditions,
}: WorkOutcome): ReactElement | null {
  const wording = useWording();
  if (!worker || !week) {
    return null;
  }
  return (
    <>
      {worker.level !== 'unsure' && (
        <WeekCard week={week} barred={bars.length > 0} />
      )}
      <OfferCheck week={week} period={period} bars={bars} />
      <Card
        testID="work-conditions"
        title={wording.t('work.conditions')}
        icon="file-document-outline">
        <Bullets items={conditions.map(id => describeCondition(id, wording))} />
      </Card>
    </>
  );
}

/** Everything under the headline. */
export function WorkDetails({
  outcome,
  evidence,
  onChange,
}: Props): ReactElement | null {
  const {finding, worker} = outcome;

  return (
    worker && (
      <>
        <LevelHelper
          worker={worker}
          evidence={evidence}
          finding={finding}
          onChange={chosen => onChange({evidence: chosen, level: 'unsure'})}
        />
        <QuestionForSchool {...outcome} />
        <SituationFold
          worker={worker}
          onChange={situation => onChange({situation})}
        />
        <Consequences {...outcome} />
      </>
    )
  );
}
