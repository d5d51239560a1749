import {ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/button';
import {DueLine} from '../../components/dueLine';
import {LimitedTextField} from '../../components/form/textField';
import {Icon} from '../../components/icon';
import {Tappable} from '../../components/tappable';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {ChecklistItem, NOTE_LIMIT} from '../../models/checklist';
import {tickItem} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {tableEdits} from '../../redux/reducers/tablesSlice';
import {
  selectCountdown,
  selectItemChecked,
  selectItemState,
} from '../../redux/selectors';
import {layout} from '../../styles/layout';
import {MoveInDate} from './moveInDate';
import {NewExpiryOffer} from './newExpiryOffer';

export function ChecklistRow({item}: {item: ChecklistItem}): ReactElement {
  const {t, pick} = useWording();
  const dispatch = useTrackerDispatch();
  const checked = useTracker(state => selectItemChecked(state, item));
  const note = useTracker(state => selectItemState(state, item.id).note);
  const countdown = useTracker(state =>
    selectCountdown(state, item.deadlineRule),
  );
  const [editing, setEditing] = useState(false);
  const [offering, setOffering] = useState(false);
  const title = pick(item.title);
  return (
    <View testID={`item-${item.id}`}>
      <View style={styles.line}>
        <Tappable
          testID={`check-${item.id}`}
          role="checkbox"
          aria-checked={checked}
          style={[layout.fill, layout.row, styles.check]}
          onPress={() => {
            dispatch(tickItem(item, !checked));
            setOffering(item.procedureId === 'extension' && !checked);
          }}>
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            ink={checked ? 'ok' : 'muted'}
          />
          <View style={layout.fill}>
            <Txt>{title}</Txt>
            {countdown && (
              <DueLine
                testID={`due-${item.id}`}
                countdown={countdown}
                done={checked}
                red
              />
            )}
            {!countdown && !checked && item.deadlineRule === 'entryPlus90' && (
              <Txt variant="label" ink="urgent">
                {t('checklist.registerWithin')}
              </Txt>
            )}
          </View>
        </Tappable>
        {!editing && (
          <IconButton
            testID={`edit-note-${item.id}`}
            icon="note-edit-outline"
            label={`${t('checklist.note')}: ${title}`}
            onPress={() => setEditing(true)}
          />
        )}
      </View>
      {item.deadlineRule === 'moveInPlus15' && (
        <View style={styles.extra}>
          <MoveInDate itemId={item.id} />
        </View>
      )}
      {(editing || note !== '') && (
        <View style={styles.extra}>
          {editing ? (
            <LimitedTextField
              autoFocus
              kind="paragraph"
              testID={`note-${item.id}`}
              label={t('checklist.note')}
              limit={NOTE_LIMIT}
              initialValue={note}
              onAccept={typed =>
                dispatch(
                  tableEdits.checklistEdited({itemId: item.id, note: typed}),
                )
              }
            />
          ) : (
            <Txt variant="caption" ink="muted" numberOfLines={2}>
              {note}
            </Txt>
          )}
        </View>
      )}
      {offering && <NewExpiryOffer onClose={() => setOffering(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  check: {paddingLeft: 14, paddingRight: 4, paddingVertical: 10},
  extra: {paddingHorizontal: 14, paddingBottom: 12},
});
