import {ReactElement, useCallback, useState} from 'react';
import {AfterFirstPaint} from '../../components/afterFirstPaint';
import {useWording} from '../../components/wording';
import {useTheme} from '../../styles/theme';
import {Page} from '../shell/page';
import {WorkAnswer} from './workAnswer';
import {FIRST_ANSWERS, WorkAnswers, useWorkOutcome} from './calculatorState';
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
  const {worker, week, bars} = useWorkOutcome(answers);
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
        <WorkDetails answers={answers} onChange={change} />
      </AfterFirstPaint>
    </Page>
  );
}
