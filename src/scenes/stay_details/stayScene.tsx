import {ReactElement, useCallback, useEffect, useState} from 'react';
import {ActionBar} from '../../components/actionBar';
import {Button} from '../../components/button';
import {ConfirmButton} from '../../components/confirmButton';
import {Dialog} from '../../components/dialog';
import {useWording} from '../../components/wording';
import {SceneProps} from '../../navigation/routes';
import {clearAllData} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {reminderEvents} from '../../redux/reducers/remindersSlice';
import {askForReminders} from '../../redux/reminderTasks';
import {selectShouldOfferReminders} from '../../redux/selectors';
import {Page} from '../shell/page';
import {DiscardGuard} from './discardGuard';
import {RefusalNote, StayFields, StayForm, SubmitButton} from './stayForm';

/** Explains reminders if they were never offered, then calls `onDone`. */
function ReminderOffer({onDone}: {onDone: () => void}): ReactElement | null {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const offering = useTracker(selectShouldOfferReminders);
  useEffect(() => {
    if (!offering) {
      onDone();
    }
  }, [offering, onDone]);
  return offering ? (
    <Dialog
      title={t('reminders.offerTitle')}
      text={t('reminders.offerText')}
      closeLabel={t('common.notNow')}
      onClose={() => dispatch(reminderEvents.prompted())}>
      <Button
        testID="allow-reminders"
        label={t('reminders.allow')}
        onPress={() => dispatch(askForReminders())}
      />
    </Dialog>
  ) : null;
}

function SaveButton({onDone}: {onDone: () => void}): ReactElement {
  const {t} = useWording();
  const [saves, setSaves] = useState(0);
  return (
    <>
      <SubmitButton
        testID="save-dates"
        label={t('common.save')}
        onSaved={() => setSaves(count => count + 1)}
      />
      {saves > 0 && <ReminderOffer key={saves} onDone={onDone} />}
    </>
  );
}

export function StayScene({navigation}: SceneProps<'Stay'>): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const showHome = useCallback(
    () => navigation.popTo('Tabs', {screen: 'Home'}),
    [navigation],
  );
  return (
    <StayForm>
      {/* First, so that it has seen a save by the time the page leaves. */}
      <DiscardGuard />
      <Page
        footer={
          <ActionBar>
            <RefusalNote />
            <SaveButton onDone={showHome} />
          </ActionBar>
        }>
        <StayFields withRegistration />

        <ConfirmButton
          testID="clear-data"
          confirmTestID="confirm-clear"
          label={t('stay.clear')}
          question={t('stay.clearTitle')}
          consequence={t('stay.clearText')}
          onConfirm={() => dispatch(clearAllData())}
        />
      </Page>
    </StayForm>
  );
}
