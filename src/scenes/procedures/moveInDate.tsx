import {ReactElement, useState} from 'react';
import {PickerField} from '../../components/form/pickerField';
import {useWording} from '../../components/wording';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {tableEdits} from '../../redux/reducers/tablesSlice';
import {selectItemState} from '../../redux/selectors';
import {isPlausibleDay} from '../../rules/stayValidation';

export function MoveInDate({itemId}: {itemId: string}): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const saved = useTracker(state => selectItemState(state, itemId).moveInDate);
  const [refused, setRefused] = useState<string | null>(null);
  const field = t('checklist.moveIn');
  return (
    <PickerField
      mode="date"
      testID="move-in-date"
      label={field}
      hint={t('checklist.moveInHint')}
      value={refused ?? saved}
      error={
        refused === null ? undefined : t('stay.problems.incomplete', {field})
      }
      onChange={moveInDate => {
        const acceptable = moveInDate === null || isPlausibleDay(moveInDate);
        setRefused(acceptable ? null : moveInDate);
        if (acceptable) {
          dispatch(tableEdits.checklistEdited({itemId, moveInDate}));
        }
      }}
    />
  );
}
