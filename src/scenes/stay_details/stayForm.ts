import {useFormik} from 'formik';
import {
  DATE_FIELDS,
  DateField,
  StayDetails,
  StayFacts,
} from '../../models/stay';
import {useTracker, useTrackerDispatch} from '../../redux/hooks';
import {selectStayFacts} from '../../redux/selectors';
import {editStay, markProcedure} from '../../redux/stayTasks';
import {whenSaved} from '../../redux/storageTasks';
import {registrationDeadline} from '../../rules/deadlines';
import {DateProblem, dateProblem} from '../../rules/stayValidation';
import {progressOf} from '../../rules/ticks';

export const FORM_DATES = {
  entryDate: 'entry-date',
  expiryDate: 'expiry-date',
  registrationDoneDate: 'registration-date',
  studiesEndDate: 'studies-end-date',
} satisfies Partial<Record<DateField, string>>;

export type FormDate = keyof typeof FORM_DATES;

/** Only what she has changed, so that saving never brings back a value that has since changed elsewhere. */
type Edits = Partial<StayDetails> & {registered?: boolean};

export interface StayForm {
  values: StayFacts & Edits;
  edited: boolean;
  problems: Partial<Record<FormDate, DateProblem>>;
  /** Her entry is so long ago that Home would call her overdue. */
  asksIfRegistered: boolean;
  /** Why a save was refused. */
  refusal: 'stay.fixDates' | 'stay.answerRegistered' | null;
  change: (edits: Edits) => void;
  /** True once valid details are in storage. */
  save: () => Promise<boolean>;
}

function review(saved: StayFacts, edits: Edits) {
  const values = {...saved, ...edits};
  const problems: StayForm['problems'] = {};
  for (const field of Object.keys(FORM_DATES) as FormDate[]) {
    const problem = dateProblem(field, values);
    if (problem) {
      problems[field] = problem;
    }
  }
  const asksIfRegistered =
    values.entryDate !== null &&
    values.entryDate !== saved.entryDate &&
    !problems.entryDate &&
    registrationDeadline(values.entryDate) < values.today &&
    progressOf(values, 'registration') === 'open';
  const unanswered = asksIfRegistered && edits.registered === undefined;
  const refusal: StayForm['refusal'] =
    Object.keys(problems).length > 0
      ? 'stay.fixDates'
      : unanswered
        ? 'stay.answerRegistered'
        : null;
  return {values, problems, asksIfRegistered, refusal};
}

export function useStayForm(): StayForm {
  const dispatch = useTrackerDispatch();
  const saved = useTracker(selectStayFacts);
  const form = useFormik<Edits>({
    initialValues: {},
    validateOnChange: false,
    validate(edits) {
      const {refusal} = review(saved, edits);
      return refusal ? {entryDate: refusal} : {};
    },
    onSubmit({registered, ...details}) {
      // The program that she sees and saves here overrules the calculator’s.
      const stored = dispatch(editStay({program: saved.program, ...details}));
      if (registered && review(saved, details).asksIfRegistered) {
        dispatch(markProcedure('registration', true));
      }
      return stored.then(() => dispatch(whenSaved()));
    },
  });
  const {values, problems, asksIfRegistered, refusal} = review(
    saved,
    form.values,
  );
  const tried = form.submitCount > 0;
  return {
    values,
    edited: [...DATE_FIELDS, 'program' as const].some(
      field => values[field] !== saved[field],
    ),
    // A date is incomplete all the while that it is being typed.
    problems: Object.fromEntries(
      Object.entries(problems).filter(
        ([, problem]) => tried || problem !== 'incomplete',
      ),
    ),
    asksIfRegistered,
    refusal: tried ? refusal : null,
    change: edits => void form.setValues(current => ({...current, ...edits})),
    save: async () => (await form.submitForm()) === true,
  };
}
