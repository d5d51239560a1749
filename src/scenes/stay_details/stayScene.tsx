import {ReactElement, useCallback, useEffect, useRef, useState} from 'react';
import {AfterFirstPaint} from '../../components/afterFirstPaint';
import {Button} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {ActionBar} from '../../components/frame';
import {useWording} from '../../components/wording';
import {SceneProps} from '../../navigation/routes';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {reminderEvents} from '../../redux/reducers/remindersSlice';
import {askForReminders} from '../../redux/reminderTasks';
import {selectShouldOfferReminders} from '../../redux/selectors';
import {Page} from '../shell/page';
import {ClearAllData} from './clearAllData';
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
  const [saved, setSaved] = useState(false);
  return (
    <>
      <SubmitButton
        testID="save-dates"
        label={t('common.save')}
        onSaved={() => setSaved(true)}
      />
      {saved && <ReminderOffer onDone={onDone} />}
    </>
  );
}

export function StayScene({navigation}: SceneProps<'Stay'>): ReactElement {
  const {t} = useWording();
  const finished = useRef(false);
  const showHome = useCallback(() => {
    finished.current = true;
    navigation.popTo('Tabs', {screen: 'Home'});
  }, [navigation]);
  function startAfresh(): void {
    finished.current = true;
    // Fresh routes, so that no tab remembers what was typed in it.
    navigation.reset({routes: [{name: 'Tabs'}]});
  }
  return (
    <StayForm>
      <Page
        title={t('stay.title')}
        footer={
          <ActionBar>
            <RefusalNote />
            <SaveButton onDone={showHome} />
          </ActionBar>
        }>
        <StayFields withRegistration />
        <AfterFirstPaint>
          <ClearAllData onCleared={startAfresh} />
        </AfterFirstPaint>
      </Page>
      <DiscardGuard finished={finished} />
    </StayForm>
  );
}
