import {storedChecklistState, UNTOUCHED_ITEM} from '../models/checklist';
import {DEFAULT_SCALE, GpaTerm, storedCourse, storedTerm} from '../models/gpa';
import {Language} from '../models/language';
import {storedProcedureState} from '../models/procedure';
import {blankProfile, storedProfile} from '../models/profile';
import {storedReminderSetting} from '../models/reminder';
import {TableGroup, TableName, Tables} from '../models/tables';
import {bundledChecklist} from './content';
import {Salvaged, salvageObject, salvageRows} from './salvage';
import {readTable} from './tableStorage';

export interface LoadedTables {
  tables: Partial<Tables>;
  /** The stored text of each table that did not open whole. */
  damagedText: Partial<Record<TableName, string>>;
}

type Opener<Name extends TableName> = (
  text: string | null,
) => Salvaged<Tables[Name]> | Promise<Salvaged<Tables[Name]>>;

const BLANK_TERM: Omit<GpaTerm, 'id'> = {
  name: '',
  scale: DEFAULT_SCALE,
  createdAt: null,
};

/** Rejects if any table of the group cannot be read. */
export async function loadTables(
  group: TableGroup,
  language: Language,
): Promise<LoadedTables> {
  const loaded: LoadedTables = {tables: {}, damagedText: {}};

  async function open<Name extends TableName>(
    name: Name,
    salvage: Opener<Name>,
  ): Promise<Tables[Name]> {
    const text = await readTable(name);
    const {value, damaged} = await salvage(text);
    loaded.tables[name] = value;
    if (damaged) {
      loaded.damagedText[name] = text ?? '';
    }
    return value;
  }

  if (group === 'stay') {
    await Promise.all([
      open('profile', text =>
        salvageObject(text, storedProfile, blankProfile(language)),
      ),
      open('reminderSettings', text =>
        salvageRows(text, storedReminderSetting, 'type', {}),
      ),
      open('procedureStates', text =>
        salvageRows(text, storedProcedureState, 'procedureId', {doneAt: null}),
      ),
    ]);
  } else if (group === 'checklist') {
    await open('checklistStates', text =>
      salvageRows(
        text,
        storedChecklistState(bundledChecklist()),
        'itemId',
        UNTOUCHED_ITEM,
      ),
    );
  } else {
    const courses = await open('gpaCourses', text =>
      salvageRows(text, storedCourse, 'id', {
        name: '',
        credits: null,
        gradePoint: null,
      }),
    );
    await open('gpaTerms', async text => {
      const {value: terms, damaged} = await salvageRows(
        text,
        storedTerm,
        'id',
        BLANK_TERM,
      );
      // Courses outlive a lost term: they get an unnamed one.
      const lostIds = new Set(courses.map(course => course.termId));
      terms.forEach(term => lostIds.delete(term.id));
      const standIns = [...lostIds].map(id => ({id, ...BLANK_TERM}));
      return {
        value: [...terms, ...standIns],
        damaged: damaged || standIns.length > 0,
      };
    });
  }
  return loaded;
}
