import {ReactElement, useState} from 'react';
import {View} from 'react-native';
import {RowsCard} from '../../components/card';
import {MenuRow} from '../../components/menuRow';
import {useWording} from '../../components/wording';
import {Phase, PHASES} from '../../models/checklist';
import {useTracker} from '../../redux/hooks';
import {selectItemChecked} from '../../redux/selectors';
import {bundledChecklist} from '../../repositories/content';
import {layout} from '../../styles/layout';
import {ChecklistRow} from './checklistRow';

function PhaseCard({phase}: {phase: Phase}): ReactElement {
  const {t} = useWording();
  const [open, setOpen] = useState(true);
  const items = bundledChecklist().filter(item => item.phase === phase);
  const done = useTracker(
    state => items.filter(item => selectItemChecked(state, item)).length,
  );
  return (
    <RowsCard>
      <MenuRow
        testID={`phase-${phase}`}
        title={t(`checklist.phases.${phase}`)}
        note={t('checklist.progress', {done, total: items.length})}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      <View style={!open && layout.hidden}>
        {items.map(item => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </View>
    </RowsCard>
  );
}

export function Checklist(): ReactElement {
  return (
    <>
      {PHASES.map(phase => (
        <PhaseCard key={phase} phase={phase} />
      ))}
    </>
  );
}
