import {StayDates} from '../models/stay';
import {ConditionId} from '../models/workRule';
import {Allowance, isInSituation, isSharedTotal, Worker} from './workHours';

function programConditions(
  worker: Worker,
  {entryDate}: StayDates,
): ConditionId[] {
  if (worker.program === 'language') {
    return [
      entryDate ? 'waitFromChange' : 'waitFromEntry',
      'attendance',
      'languagePermit',
    ];
  }
  return [
    isInSituation(worker, 'thesisStage') ? 'thesisOnTrack' : 'visitingWait',
    'grades',
    'degreePermit',
  ];
}

/** The conditions that go with one answer, the permit first. */
export function conditionsFor(
  worker: Worker,
  allowance: Allowance,
  stay: StayDates,
): ConditionId[] {
  const ofHours = isSharedTotal(allowance)
    ? 'oneTotal'
    : allowance.row?.conditions;
  return [
    'permitFirst',
    ...(ofHours ? [ofHours] : []),
    ...programConditions(worker, stay),
    'newEmployer',
    'barredJobs',
  ];
}
