import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/button';
import {Card, RowsCard} from '../../components/card';
import {Icon} from '../../components/icon';
import {MenuRow} from '../../components/menuRow';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {useTracker} from '../../redux/hooks';
import {
  selectCountdown,
  selectHasDates,
  selectProcedureDone,
} from '../../redux/selectors';
import {isPressing} from '../../rules/deadlines';
import {layout} from '../../styles/layout';
import {Page} from '../shell/page';
import {ExpiryCard} from './expiryCard';
import {NextReminder} from './nextReminder';
import {RegistrationCard} from './registrationCard';
import {ReminderBanner} from './reminderBanner';

function EmptyStay({onAdd}: {onAdd: () => void}): ReactElement {
  const {t} = useWording();
  return (
    <Card>
      <View style={layout.centered}>
        <Icon name="calendar-clock" size={56} />
        <Txt variant="heading" centered>
          {t('home.emptyTitle')}
        </Txt>
        <Txt centered>{t('home.emptyText')}</Txt>
      </View>
      <Button testID="add-dates" label={t('home.addDates')} onPress={onAdd} />
    </Card>
  );
}

function MissingDate({
  date,
  onAdd,
}: {
  date: 'entry' | 'expiry';
  onAdd: () => void;
}): ReactElement {
  const {t} = useWording();
  return (
    <RowsCard>
      <MenuRow
        testID={`add-${date}`}
        icon="calendar-edit"
        title={t(`home.missing.${date}.title`)}
        note={t(`home.missing.${date}.text`)}
        onPress={onAdd}
      />
    </RowsCard>
  );
}

function Deadlines({onEdit}: {onEdit: () => void}): ReactElement {
  const expiry = useTracker(state => selectCountdown(state, 'expiryWindow'));
  const registration = useTracker(state =>
    selectCountdown(state, 'entryPlus90'),
  );
  const registered = useTracker(state =>
    selectProcedureDone(state, 'registration'),
  );
  const registrationCard = registration && !registered && (
    <RegistrationCard
      countdown={registration}
      stayEndsFirst={
        expiry && expiry.date <= registration.date ? expiry.date : null
      }
    />
  );
  // A green ring must not lead while registration is about to be missed.
  const registrationLeads =
    registration !== null &&
    (!expiry || (isPressing(registration) && !isPressing(expiry)));
  return (
    <>
      {!expiry && !registration && <EmptyStay onAdd={onEdit} />}
      {registrationLeads && registrationCard}
      {expiry && <ExpiryCard countdown={expiry} />}
      {!registrationLeads && registrationCard}
      {registration && !expiry && <MissingDate date="expiry" onAdd={onEdit} />}
      {expiry && !registration && <MissingDate date="entry" onAdd={onEdit} />}
    </>
  );
}

export function StayOverviewScene(): ReactElement {
  const navigation = useNavigation();
  const hasDates = useTracker(selectHasDates);
  const openStay = () => navigation.navigate('Stay');
  return (
    <Page>
      <Deadlines onEdit={openStay} />
      <ReminderBanner testID="reminder-banner" />
      {hasDates && <NextReminder />}
    </Page>
  );
}
