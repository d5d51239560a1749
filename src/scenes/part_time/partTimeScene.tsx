import {memo, ReactElement, useCallback, useMemo, useState} from 'react';
import {AfterFirstPaint} from '../../components/afterFirstPaint';
import {useWording} from '../../components/wording';
import {StayDetails} from '../../models/profile';
import {useLateIfHidden} from '../../navigation/lateIfHidden';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {useTheme} from '../../styles/theme';
import {Page} from '../shell/page';
import {WorkAnswer} from './workAnswer';
import {FIRST_ANSWERS, WorkAnswers, workOutcome} from './calculatorState';
import {WorkDetails} from './workDetails';
import {WorkNotice} from './workNotice';
import {WorkQuestions} from './workQuestions';

const ANSWER_INDEX = 1;

const Calculator = memo(function Calculator({
  stay,
}: {
  stay: StayDetails;
}): ReactElement {
  const {t} = useWording();
  const {largeText} = useTheme();
  const [answers, setAnswers] = useState(FIRST_ANSWERS);
  const change = useCallback(
    (changes: Partial<WorkAnswers>) =>
      setAnswers(current => ({...current, ...changes})),
    [],
  );
  const today = useTracker(selectToday);
  const outcome = useMemo(
    () => workOutcome(answers, stay, today),
    [answers, stay, today],
  );
  const {worker, week, bars} = outcome;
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
        onChange={change}
      />
      <WorkAnswer
        allowance={week && week[answers.period]}
        period={answers.period}
        bars={bars}
      />
      <AfterFirstPaint>
        <WorkDetails
          outcome={outcome}
          evidence={answers.evidence}
          onChange={change}
        />
      </AfterFirstPaint>
    </Page>
  );
});

export function PartTimeScene(): ReactElement {
  return <Calculator stay={useLateIfHidden(useTracker(selectStayDetails))} />;
}
