import {ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Choices} from '../../components/form/choices';
import {useWording} from '../../components/wording';
import {layout} from '../../styles/layout';
import {Page} from '../shell/page';
import {WhenLoaded} from '../shell/unreadable';
import {Checklist} from './checklist';
import {ProcedureList} from './procedureList';

export function ProceduresScene(): ReactElement {
  const {t} = useWording();
  const [view, setView] = useState<'procedures' | 'checklist'>('procedures');
  // Once opened it stays mounted, so a note that is too long to save is not lost.
  const [checklistOpened, setChecklistOpened] = useState(false);
  return (
    <Page>
      <Choices
        look="tabs"
        label={t('tabs.procedures')}
        choices={[
          {
            value: 'procedures',
            label: t('tabs.procedures'),
            testID: 'show-procedures',
          },
          {
            value: 'checklist',
            label: t('checklist.title'),
            testID: 'show-checklist',
          },
        ]}
        value={view}
        onChange={chosen => {
          setView(chosen);
          setChecklistOpened(checklistOpened || chosen === 'checklist');
        }}
      />
      {view === 'procedures' && <ProcedureList />}
      {checklistOpened && (
        <View style={[layout.stack, view !== 'checklist' && layout.hidden]}>
          <WhenLoaded group="checklist">
            <Checklist />
          </WhenLoaded>
        </View>
      )}
    </Page>
  );
}
