import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {RowsCard} from '../../components/card';
import {MenuRow} from '../../components/menuRow';
import {useWording} from '../../components/wording';
import {Procedure, PROCEDURE_IDS} from '../../models/procedure';
import {useTracker} from '../../redux/hooks';
import {selectProcedureDone} from '../../redux/selectors';
import {bundledProcedures} from '../../repositories/content';
import {ProcedureStatus} from './procedureStatus';

function ProcedureRow({procedure}: {procedure: Procedure}): ReactElement {
  const {pick} = useWording();
  const navigation = useNavigation();
  const done = useTracker(state => selectProcedureDone(state, procedure.id));
  return (
    <MenuRow
      testID={`procedure-${procedure.id}`}
      icon={done ? 'check-circle' : 'circle-outline'}
      iconInk={done ? 'ok' : 'muted'}
      title={pick(procedure.title)}
      onPress={() => navigation.navigate('Procedure', {id: procedure.id})}>
      <ProcedureStatus procedure={procedure} done={done} />
    </MenuRow>
  );
}

export function ProcedureList(): ReactElement {
  return (
    <RowsCard>
      {PROCEDURE_IDS.map(id => (
        <ProcedureRow key={id} procedure={bundledProcedures()[id]} />
      ))}
    </RowsCard>
  );
}
