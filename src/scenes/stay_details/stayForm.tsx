import {FormikProps, FormikProvider, useFormik, useFormikContext} from 'formik';
import {ReactElement, ReactNode, useCallback} from 'react';
import {Button, ButtonProps} from '../../components/button';
import {Card} from '../../components/card';
import {PickerField} from '../../components/form/pickerField';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {Program, StayDetails} from '../../models/profile';
import {editProfile} from '../../redux/editTasks';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {DateProblem, stayDetailsRules} from '../../rules/stayValidation';
import {ProgramChoices} from './programChoices';

type Form = FormikProps<StayDetails>;

export function StayForm({children}: {children: ReactNode}): ReactElement {
  const dispatch = useTrackerDispatch();
  const today = useTracker(selectToday);
  const form = useFormik<StayDetails>({
    initialValues: useTracker(selectStayDetails),
    validationSchema: () => stayDetailsRules(today),
    onSubmit: details => dispatch(editProfile(details)),
  });
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

interface SubmitProps extends Omit<ButtonProps, 'onPress'> {
  /** Called only once valid details are in storage. */
  onSaved: () => void;
  /** Goes straight on if nothing was typed. */
  onlyIfEdited?: boolean;
}

export function SubmitButton({
  onSaved,
  onlyIfEdited,
  ...button
}: SubmitProps): ReactElement {
  const {dirty, submitForm} = useFormikContext<StayDetails>();
  async function submit(): Promise<void> {
    const stored: unknown = (onlyIfEdited && !dirty) || (await submitForm());
    if (stored === true) {
      onSaved();
    }
  }
  return <Button {...button} onPress={submit} />;
}

const DATE_TEST_IDS = {
  entryDate: 'entry-date',
  expiryDate: 'expiry-date',
  registrationDoneDate: 'registration-date',
};

type DateName = keyof typeof DATE_TEST_IDS;

function StayDate({
  name,
  value,
  problem,
  setValue,
}: {
  name: DateName;
  value: string | null;
  problem: DateProblem | undefined;
  setValue: Form['setFieldValue'];
}): ReactElement {
  const {t} = useWording();
  const field = t(`stay.${name}.label`);
  return (
    <PickerField
      mode="date"
      testID={DATE_TEST_IDS[name]}
      label={field}
      hint={t(`stay.${name}.hint`)}
      error={problem && t(`stay.problems.${problem}`, {field})}
      value={value}
      onChange={day => setValue(name, day)}
    />
  );
}

export function StayFields({
  withRegistration,
}: {
  withRegistration?: boolean;
}): ReactElement {
  const form = useFormikContext<StayDetails>();
  const {setFieldValue} = form;
  const setProgram = useCallback(
    (program: Program) => setFieldValue('program', program, false),
    [setFieldValue],
  );
  function dateField(name: DateName): ReactElement {
    const problem = form.errors[name] as DateProblem | undefined;
    // A date is incomplete all the while that it is being typed.
    const tooEarly = problem === 'incomplete' && form.submitCount === 0;
    return (
      <StayDate
        name={name}
        value={form.values[name]}
        problem={tooEarly ? undefined : problem}
        setValue={setFieldValue}
      />
    );
  }
  return (
    <Card>
      {dateField('entryDate')}
      {dateField('expiryDate')}

      {(withRegistration || form.initialValues.registrationDoneDate !== null) &&
        dateField('registrationDoneDate')}
      <ProgramChoices
        testPrefix="stay-program"
        value={form.values.program}
        onChange={setProgram}
      />
    </Card>
  );
}

/** Beside the submit button, since the refused field may be scrolled out of view. */
export function RefusalNote(): ReactElement | null {
  const form = useFormikContext<StayDetails>();
  const {t} = useWording();
  return form.submitCount > 0 && !form.isValid ? (
    <Txt variant="label" ink="urgent" centered>
      {t('stay.fixDates')}
    </Txt>
  ) : null;
}
