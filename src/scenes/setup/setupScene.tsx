import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormikContext} from 'formik';
import {ReactElement, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {ActionBar} from '../../components/actionBar';
import {BackButton, Button} from '../../components/button';
import {Card} from '../../components/card';
import {useHardwareBack} from '../../components/hardwareBack';
import {Icon, IconName} from '../../components/icon';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {editProfile} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {askForReminders} from '../../redux/reminderTasks';
import {layout} from '../../styles/layout';
import {LanguageChoices} from '../settings/languageChoices';
import {Page} from '../shell/page';
import {
  RefusalNote,
  StayFields,
  StayForm,
  SubmitButton,
} from '../stay_details/stayForm';

const STEP = {language: 1, dates: 2, reminders: 3};

function Introduction({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <View style={layout.centered}>
      <Icon name={icon} size={56} />
      <Txt variant="title" role="heading" aria-level={2} centered>
        {title}
      </Txt>
      <Txt centered>{text}</Txt>
    </View>
  );
}

function SetupSteps(): ReactElement {
  const {t} = useWording();
  const dispatch = useTrackerDispatch();
  const [step, setStep] = useState(STEP.language);
  const inBrowser = useTracker(
    state => state.reminders.permission === 'unsupported',
  );
  const finish = () => dispatch(editProfile({onboarded: true}));
  const back = step === STEP.language ? undefined : () => setStep(step - 1);
  useHardwareBack(back);
  const navigation = useNavigation();
  const form = useFormikContext();
  useLayoutEffect(() =>
    navigation.setOptions({
      title: t('setup.step', {step, total: STEP.reminders}),
      headerLeft: back && (() => <BackButton onPress={back} />),
      // Skipping passes through the form, so dates that were typed are kept.
      headerRight: () => (
        <FormikProvider value={form}>
          <SubmitButton
            onlyIfEdited
            kind="plain"
            testID="setup-skip"
            label={t('setup.skip')}
            onSaved={finish}
          />
        </FormikProvider>
      ),
    }),
  );

  const mainButton = {
    [STEP.language]: {
      label: t('common.next'),
      onPress: () => setStep(STEP.dates),
    },
    [STEP.reminders]: inBrowser
      ? {label: t('setup.start'), onPress: finish}
      : {
          label: t('reminders.allow'),
          onPress: () => dispatch(askForReminders()).then(finish),
        },
  }[step];

  return (
    <Page
      key={step}
      testID="setup"
      footer={
        <ActionBar>
          <RefusalNote />
          {mainButton ? (
            <Button testID="setup-next" {...mainButton} />
          ) : (
            <SubmitButton
              testID="setup-next"
              label={t('common.next')}
              onSaved={() => setStep(STEP.reminders)}
            />
          )}
        </ActionBar>
      }>
      {step === STEP.language && (
        <Card>
          <Introduction
            icon="calendar-clock"
            title={t('appName')}
            text={t('setup.welcome')}
          />
          <LanguageChoices />
          <Txt variant="caption" ink="muted" centered>
            {t('common.privacy')}
          </Txt>
        </Card>
      )}
      {step === STEP.dates && (
        <>
          <Txt>{t('setup.datesIntro')}</Txt>
          <StayFields />
        </>
      )}
      {step === STEP.reminders && (
        <Card>
          <Introduction
            icon="bell-outline"
            title={t(
              inBrowser ? 'reminders.unsupportedTitle' : 'reminders.offerTitle',
            )}
            text={t(
              inBrowser ? 'reminders.unsupportedText' : 'reminders.offerText',
            )}
          />
        </Card>
      )}
    </Page>
  );
}

export const SetupScene = (): ReactElement => (
  <StayForm>
    <SetupSteps />
  </StayForm>
);
