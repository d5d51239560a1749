import {ProcedureId} from '../models/procedure';
import {StayChange, StayDetails} from '../models/stay';
import {editDetails, tick, untick} from '../rules/stayChanges';
import {undoably} from './editTasks';
import {tableEdits} from './reducers/tablesSlice';
import {selectStayFacts} from './selectors';
import {Task} from './state';
import {whenSaved} from './storageTasks';

/** Resolves to whether the change was stored. */
export const changeStay =
  (change: StayChange): Task<Promise<boolean>> =>
  (dispatch, _, {clock}) => {
    dispatch(
      tableEdits.stayChanged({...change, at: clock.now().toISOString()}),
    );
    return dispatch(whenSaved());
  };

export const editStay =
  (details: Partial<StayDetails>): Task<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(changeStay(editDetails(selectStayFacts(getState()), details)));

/** A mark that removes a date offers Undo. */
export const markProcedure =
  (id: ProcedureId, done: boolean): Task =>
  (dispatch, getState, {clock}) => {
    const facts = selectStayFacts(getState());
    const change = done
      ? tick(facts, id, clock.now().toISOString())
      : untick(facts, id);
    const mark = () => dispatch(changeStay(change));
    if (Object.keys(change.details).length > 0) {
      dispatch(undoably('undo.dateRemoved', mark));
    } else {
      void mark();
    }
  };
