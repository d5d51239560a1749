import {memo, ReactElement} from 'react';
import {Bullets} from '../../components/bullets';
import {Card} from '../../components/card';
import {useWording} from '../../components/wording';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {conditionsFor} from '../../rules/workConditions';
import {AskSchool} from './askSchool';
import {LevelHelper} from './levelHelper';
import {OfferCheck} from './offerCheck';
import {SituationFold} from './situationFold';
import {WeekCard} from './weekPicture';
import {WorkAnswers, workOutcome} from './calculatorState';
import {describeCondition} from './workWording';

interface Props {
  answers: WorkAnswers;
  onChange: (changes: Partial<WorkAnswers>) => void;
}

/** Everything under the headline. */
export const WorkDetails = memo(function WorkDetails({
  answers,
  onChange,
}: Props): ReactElement | null {
  const wording = useWording();
  const stay = useTracker(selectStayDetails);
  const {finding, worker, week, bars} = workOutcome(
    answers,
    stay,
    useTracker(selectToday),
  );
  if (!worker || !week) {
    return null;
  }
  const {period} = answers;
  const allowance = week[period];
  return (
    <>
      <LevelHelper
        worker={worker}
        evidence={answers.evidence}
        finding={finding}
        onChange={evidence => onChange({evidence, level: 'unsure'})}
      />
      {allowance.kind === 'unknown' && (
        <AskSchool
          program={worker.program}
          period={period}
          reason={allowance.reason}
        />
      )}
      <SituationFold
        worker={worker}
        onChange={situation => onChange({situation})}
      />
      {worker.level !== 'unsure' && (
        <WeekCard week={week} barred={bars.length > 0} />
      )}
      <OfferCheck week={week} period={period} bars={bars} />
      <Card
        testID="work-conditions"
        title={wording.t('work.conditions')}
        icon="file-document-outline">
        <Bullets
          items={conditionsFor(worker, allowance, stay).map(id =>
            describeCondition(id, wording),
          )}
        />
      </Card>
    </>
  );
});
