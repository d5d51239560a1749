import {ReactElement, useState} from 'react';
import {View} from 'react-native';
import {ActionBar} from '../../components/actionBar';
import {Banner} from '../../components/banner';
import {Bullets, KoreanName} from '../../components/bullets';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Disclaimer} from '../../components/disclaimer';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {ProcedureId} from '../../models/procedure';
import {SceneProps} from '../../navigation/routes';
import {markProcedure} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectProcedureDone} from '../../redux/selectors';
import {bundledProcedures} from '../../repositories/content';
import {layout} from '../../styles/layout';
import {Page} from '../shell/page';
import {NewExpiryOffer} from './newExpiryOffer';
import {ProcedureStatus} from './procedureStatus';

function DoneButton({id}: {id: ProcedureId}): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const done = useTracker(state => selectProcedureDone(state, id));
  const [offering, setOffering] = useState(false);
  return (
    <ActionBar>
      <Button
        testID="toggle-done"
        kind={done ? 'secondary' : 'primary'}
        label={t(done ? 'procedures.undo' : 'procedures.markDone')}
        onPress={() => {
          dispatch(markProcedure(id, !done));
          setOffering(id === 'extension' && !done);
        }}
      />
      {offering && <NewExpiryOffer onClose={() => setOffering(false)} />}
    </ActionBar>
  );
}

function OwnStatus({id}: {id: ProcedureId}): ReactElement {
  const done = useTracker(state => selectProcedureDone(state, id));
  return <ProcedureStatus procedure={bundledProcedures()[id]} done={done} />;
}

export function ProcedureScene({route}: SceneProps<'Procedure'>): ReactElement {
  const {t, pick, spell} = useWording();
  const {id} = route.params;
  const procedure = bundledProcedures()[id];
  return (
    <Page key={id} testID="procedure-detail" footer={<DoneButton id={id} />}>
      <Card title={pick(procedure.title)}>
        <View style={layout.tightStack}>
          <KoreanName name={procedure.title.ko} />
          <Txt>{pick(procedure.summary)}</Txt>
          <OwnStatus id={id} />
        </View>
      </Card>
      {procedure.warning && (
        <Banner accent="prepare" icon="alert" text={pick(procedure.warning)} />
      )}

      <Card title={t('procedures.documents')} icon="file-document-outline">
        <Bullets
          items={pick(procedure.documents)}
          koreanNames={procedure.documents.ko}
        />
      </Card>
      <Card
        title={t('procedures.office')}
        icon="office-building-marker-outline">
        <View>
          <Txt>{pick(procedure.office)}</Txt>
          <KoreanName name={procedure.office.ko} />
        </View>
      </Card>
      <Card title={t('procedures.fees')} icon="cash">
        <Txt>{pick(procedure.fees)}</Txt>
        <Txt variant="caption" ink="muted">
          {t('procedures.feesAsOf', {date: spell(procedure.feesCheckedOn)})}
        </Txt>
      </Card>
      <Card title={t('procedures.steps')} icon="format-list-numbered">
        <Bullets numbered items={pick(procedure.steps)} />
      </Card>
      <Card title={t('procedures.notes')} icon="lightbulb-outline">
        <Bullets items={pick(procedure.notes)} />
      </Card>
      <Disclaimer />
    </Page>
  );
}
