import {ReactElement, useCallback, useDeferredValue, useState} from 'react';
import {BelowTheFold} from '../../components/belowTheFold';
import {useWording} from '../../components/wording';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {NO_EVIDENCE} from '../../rules/koreanLevel';
import {useTheme} from '../../styles/theme';
import {Page} from '../shell/page';
import {WorkAnswer} from './workAnswer';
import {FIRST_ANSWERS, WorkAnswers, workOutcome} from './calculatorState';
import {WorkDetails} from './workDetails';
import {WorkNotice} from './workNotice';
import {WorkQuestions} from './workQuestions';

const ANSWER_INDEX = 1;

export function PartTimeScene(): ReactElement {
  const {t} = useWording();
  const {largeText} = useTheme();
  const [answers, setAnswers] = useState(FIRST_ANSWERS);
  const change = useCallback(
    (changes: Partial<WorkAnswers>) =>
      setAnswers(current => ({...current, ...changes})),
    [],
  );
  // The headline answers a tap at once; the cards under it follow a moment later.
  const settledAnswers = useDeferredValue(answers);
  const {worker, week, bars} = workOutcome(
    answers,
    useTracker(selectStayDetails),
    useTracker(selectToday),
  );
  return (
    <Page
      aboveTabs
      title={t('work.title')}
      stickyIndex={largeText ? undefined : ANSWER_INDEX}
      footer={
        <WorkNotice
          source={worker?.program === 'language' ? 'universities' : 'ministry'}
        />
      }>
      <WorkQuestions
        program={worker?.program ?? null}
        level={worker?.level ?? answers.level}
        period={answers.period}
        onProgram={program => change({program})}
        onLevel={level => change({level, evidence: NO_EVIDENCE})}
        onPeriod={period => change({period})}
      />
      <WorkAnswer
        allowance={week && week[answers.period]}
        period={answers.period}
        bars={bars}
      />
      <BelowTheFold>
        <WorkDetails answers={settledAnswers} onChange={change} />
      </BelowTheFold>
    </Page>
  );
}
