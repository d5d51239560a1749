import {FormikProps, useFormik} from 'formik';
import {ReactElement} from 'react';
import {Card} from '../../components/card';
import {PickerField} from '../../components/pickerField';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {StayDetails} from '../../models/profile';
import {editProfile} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {DateProblem, stayDetailsRules} from '../../rules/stayValidation';
import {ProgramChoices} from './programChoices';

type StayForm = FormikProps<StayDetails>;

export function useStayForm(): StayForm {
  const dispatch = useTrackerDispatch();
  const today = useTracker(selectToday);
  return useFormik<StayDetails>({
    initialValues: useTracker(selectStayDetails),
    validationSchema: () => stayDetailsRules(today),
    onSubmit: details => dispatch(editProfile(details)),
  });
}

/** Calls `onSaved` only once valid details are in storage. */
export async function saveStayForm(
  form: StayForm,
  onSaved: () => void,
): Promise<void> {
  const stored: unknown = await form.submitForm();
  if (stored === true) {
    onSaved();
  }
}

const DATE_TEST_IDS = {
  entryDate: 'entry-date',
  expiryDate: 'expiry-date',
  registrationDoneDate: 'registration-date',
};

function StayDate({
  form,
  name,
}: {
  form: StayForm;
  name: keyof typeof DATE_TEST_IDS;
}): ReactElement {
  const {t} = useWording();
  const field = t(`stay.${name}.label`);
  const problem = form.errors[name] as DateProblem | undefined;
  // A date is incomplete all the while that it is being typed.
  const tooEarly = problem === 'incomplete' && form.submitCount === 0;
  return (
    <PickerField
      mode="date"
      testID={DATE_TEST_IDS[name]}
      label={field}
      hint={t(`stay.${name}.hint`)}
      error={
        problem && !tooEarly
          ? t(`stay.problems.${problem}`, {field})
          : undefined
      }
      value={form.values[name]}
      onChange={day => form.setFieldValue(name, day)}
    />
  );
}

export function StayFields({
  form,
  withRegistration,
}: {
  form: StayForm;
  withRegistration?: boolean;
}): ReactElement {
  return (
    <Card>
      <StayDate form={form} name="entryDate" />
      <StayDate form={form} name="expiryDate" />
      {(withRegistration ||
        form.initialValues.registrationDoneDate !== null) && (
        <StayDate form={form} name="registrationDoneDate" />
      )}
      <ProgramChoices
        testPrefix="stay-program"
        value={form.values.program}
        onChange={program => form.setFieldValue('program', program)}
      />
    </Card>
  );
}

/** Beside the submit button, since the refused field may be scrolled out of view. */
export function RefusalNote({form}: {form: StayForm}): ReactElement | null {
  const {t} = useWording();
  return form.submitCount > 0 && !form.isValid ? (
    <Txt variant="label" ink="urgent" centered>
      {t('stay.fixDates')}
    </Txt>
  ) : null;
}
