import {ReactElement} from 'react';
import {DueLine} from '../../components/dueLine';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {Procedure} from '../../models/procedure';
import {useTracker} from '../../redux/hooks';
import {selectCountdown} from '../../redux/selectors';
import {isPressing} from '../../rules/deadlines';

/** Whether a procedure is done, and its due date if it has one. */
export function ProcedureStatus({
  procedure,
  done,
}: {
  procedure: Procedure;
  done: boolean;
}): ReactElement {
  const {t} = useWording();
  const countdown = useTracker(state =>
    selectCountdown(state, procedure.deadlineRule),
  );
  return (
    <>
      {done && (
        <Txt variant="label" ink="ok">
          {t('procedures.done')}
        </Txt>
      )}
      {countdown && (
        <DueLine
          countdown={countdown}
          done={done}
          red={isPressing(countdown)}
        />
      )}
    </>
  );
}
