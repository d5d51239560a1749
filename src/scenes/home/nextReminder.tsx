import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {RowsCard} from '../../components/card';
import {MenuRow} from '../../components/menuRow';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {useTracker} from '../../redux/hooks';
import {selectNextReminder} from '../../redux/selectors';
import {dayAt, timeAt} from '../../utils/calendarDay';

export function NextReminder(): ReactElement | null {
  const {t, spell} = useWording();
  const navigation = useNavigation();
  const next = useTracker(selectNextReminder);
  const zone = useTracker(state => state.time.zone);
  const granted = useTracker(state => state.reminders.permission === 'granted');
  const incomplete = useTracker(state => state.reminders.incomplete);
  if (!granted && !incomplete) {
    return null;
  }
  return (
    <RowsCard>
      <MenuRow
        testID="next-reminder"
        icon={next ? 'bell-outline' : 'bell-off-outline'}
        title={t(next ? 'reminders.next' : 'reminders.noneLeft')}
        note={
          next &&
          `${spell(dayAt(next.fireAt, zone))} ${timeAt(next.fireAt, zone)} · ${t(`reminders.types.${next.type}`)}`
        }
        onPress={() => navigation.navigate('Settings')}>
        {incomplete && (
          <Txt variant="label" ink="urgent">
            {t('reminders.incomplete')}
          </Txt>
        )}
      </MenuRow>
    </RowsCard>
  );
}
