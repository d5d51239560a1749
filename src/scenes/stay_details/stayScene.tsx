import {NavigationAction, usePreventRemove} from '@react-navigation/native';
import {ReactElement, useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {ActionBar} from '../../components/frame';
import {useWording} from '../../components/wording';
import {SceneProps} from '../../navigation/routes';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {reminderEvents} from '../../redux/reducers/remindersSlice';
import {askForReminders} from '../../redux/reminderTasks';
import {
  selectShouldOfferReminders,
  selectStayDetails,
} from '../../redux/selectors';
import {Page} from '../shell/page';
import {ClearAllData} from './clearAllData';
import {RefusalNote, saveStayForm, StayFields, useStayForm} from './stayForm';

export function StayScene({navigation}: SceneProps<'Stay'>): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const [outcome, setOutcome] = useState<'saved' | 'cleared' | null>(null);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const form = useStayForm();
  const edited = useTracker(
    state => !shallowEqual(selectStayDetails(state), form.values),
  );
  const offering =
    useTracker(selectShouldOfferReminders) && outcome === 'saved';

  usePreventRemove(edited && outcome === null, ({data}) =>
    setHeldExit(data.action),
  );

  useEffect(() => {
    if (outcome === 'cleared') {
      // Fresh routes, so that no tab remembers what was typed in it.
      navigation.reset({routes: [{name: 'Tabs'}]});
    } else if (outcome === 'saved' && !offering) {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }, [navigation, offering, outcome]);

  return (
    <Page
      title={t('stay.title')}
      footer={
        <ActionBar>
          <RefusalNote form={form} />
          <Button
            testID="save-dates"
            label={t('common.save')}
            onPress={() => saveStayForm(form, () => setOutcome('saved'))}
          />
        </ActionBar>
      }>
      <StayFields form={form} withRegistration />
      <ClearAllData onCleared={() => setOutcome('cleared')} />
      {offering && (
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
      )}
      {heldExit && (
        <Dialog
          title={t('stay.discardTitle')}
          closeLabel={t('stay.keepEditing')}
          onClose={() => setHeldExit(null)}>
          <Button
            kind="destructive"
            testID="discard-changes"
            label={t('stay.discard')}
            onPress={() => navigation.dispatch(heldExit)}
          />
        </Dialog>
      )}
    </Page>
  );
}
