import {ReactElement, useState} from 'react';
import {useTracker} from '../../redux/hooks';
import {selectStayFacts, selectToday} from '../../redux/selectors';
import {Page} from '../shell/page';
import {FIRST_ANSWERS, WorkAnswers, workOutcome} from './calculatorState';
import {WorkAnswer} from './workAnswer';
import {WorkDetails} from './workDetails';
import {WorkNotice} from './workNotice';
import {WorkQuestions} from './workQuestions';

export function PartTimeScene(): ReactElement {
  const [answers, setAnswers] = useState(FIRST_ANSWERS);
  const change = (changes: Partial<WorkAnswers>) =>
    setAnswers({...answers, ...changes});
  const outcome = workOutcome(
    answers,
    useTracker(selectStayFacts),
    useTracker(selectToday),
  );
  const {worker, week, bars} = outcome;
  return (
    <Page
      footer={
        <WorkNotice
          row={week?.[answers.period].row}
          program={worker?.program ?? null}
        />
      }>
      <WorkQuestions
        program={worker?.program ?? null}
        level={worker?.level ?? answers.level}
        period={answers.period}
        onChange={change}
      />
      <WorkAnswer
        allowance={week && week[answers.period]}
        period={answers.period}
        bars={bars}
      />

      <WorkDetails
        outcome={outcome}
        evidence={answers.evidence}
        onChange={change}
      />
    </Page>
  );
}
