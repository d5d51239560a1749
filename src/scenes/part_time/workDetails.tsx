import {memo, ReactElement, ReactNode, useDeferredValue} from 'react';
import {Bullets} from '../../components/bullets';
import {Card} from '../../components/card';
import {useWording} from '../../components/wording';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails} from '../../redux/selectors';
import {conditionsFor} from '../../rules/workConditions';
import {AskSchool} from './askSchool';
import {LevelHelper} from './levelHelper';
import {OfferCheck} from './offerCheck';
import {SituationFold} from './situationFold';
import {WeekCard} from './weekPicture';
import {useWorkOutcome, WorkAnswers} from './calculatorState';
import {describeCondition} from './workWording';

interface Props {
  answers: WorkAnswers;
  onChange: (changes: Partial<WorkAnswers>) => void;
}

const QuestionForSchool = memo(function QuestionForSchool({
  answers,
}: Pick<Props, 'answers'>): ReactNode {
  const {worker, week} = useWorkOutcome(answers);
  const allowance = week?.[answers.period];
  return (
    worker &&
    allowance?.kind === 'unknown' && (
      <AskSchool
        program={worker.program}
        period={answers.period}
        reason={allowance.reason}
      />
    )
  );
});

const Consequences = memo(function Consequences({
  answers,
}: Pick<Props, 'answers'>): ReactElement | null {
  const wording = useWording();
  const stay = useTracker(selectStayDetails);
  const {worker, week, bars} = useWorkOutcome(answers);
  if (!worker || !week) {
    return null;
  }
  return (
    <>
      {worker.level !== 'unsure' && (
        <WeekCard week={week} barred={bars.length > 0} />
      )}
      <OfferCheck week={week} period={answers.period} bars={bars} />
      <Card
        testID="work-conditions"
        title={wording.t('work.conditions')}
        icon="file-document-outline">
        <Bullets
          items={conditionsFor(worker, week[answers.period], stay).map(id =>
            describeCondition(id, wording),
          )}
        />
      </Card>
    </>
  );
});

/** Everything under the headline. What can be tapped answers at once; the rest follows a moment later. */
export function WorkDetails({answers, onChange}: Props): ReactElement | null {
  const {finding, worker} = useWorkOutcome(answers);
  const settled = useDeferredValue(answers);
  return (
    worker && (
      <>
        <LevelHelper
          worker={worker}
          evidence={answers.evidence}
          finding={finding}
          onChange={evidence => onChange({evidence, level: 'unsure'})}
        />
        <QuestionForSchool answers={settled} />
        <SituationFold
          worker={worker}
          onChange={situation => onChange({situation})}
        />
        <Consequences answers={settled} />
      </>
    )
  );
}
