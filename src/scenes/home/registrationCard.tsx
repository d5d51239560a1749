import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/banner';
import {Button} from '../../components/button';
import {RowsCard} from '../../components/card';
import {describeDaysLeft, WeekendWarning} from '../../components/dueLine';
import {MenuRow} from '../../components/menuRow';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {markProcedure} from '../../redux/editTasks';
import {useTrackerDispatch} from '../../redux/hooks';
import {Countdown, isPressing} from '../../rules/deadlines';
import {layout} from '../../styles/layout';
import {CalendarDay} from '../../utils/calendarDay';

interface Props {
  countdown: Countdown;
  /** The expiry, if it is no later than the deadline. */
  stayEndsFirst: CalendarDay | null;
}

export function RegistrationCard({
  countdown,
  stayEndsFirst,
}: Props): ReactElement {
  const {t, spell} = useWording();
  const navigation = useNavigation();
  const dispatch = useTrackerDispatch();
  const overdue = countdown.daysLeft < 0;
  const ink = isPressing(countdown) ? 'urgent' : 'blue';
  return (
    <RowsCard>
      <MenuRow
        testID="open-registration"
        icon={overdue ? 'alert-octagon' : 'card-account-details-outline'}
        iconInk={ink}
        title={t('home.registration')}
        onPress={() => navigation.navigate('Procedure', {id: 'registration'})}>
        <Txt testID="registration-days" variant="heading" ink={ink}>
          {describeDaysLeft(countdown.daysLeft, t)}
        </Txt>
        <Txt testID="registration-deadline" variant="caption" ink="muted">
          {t('deadline.due', {date: spell(countdown.date)})}
        </Txt>
        <WeekendWarning countdown={countdown} />
      </MenuRow>
      {(stayEndsFirst !== null || overdue) && (
        <View style={layout.cardBody}>
          {stayEndsFirst !== null && (
            <Banner
              accent="prepare"
              icon="alert"
              text={t('home.stayEndsFirst', {date: spell(stayEndsFirst)})}
            />
          )}
          {overdue && (
            <Button
              kind="secondary"
              label={t('home.alreadyRegistered')}
              onPress={() => dispatch(markProcedure('registration', true))}
            />
          )}
        </View>
      )}
    </RowsCard>
  );
}
