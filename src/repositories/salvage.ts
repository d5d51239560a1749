import {weakMapMemoize} from '@reduxjs/toolkit';
import {Allow, parse as parseCutOff} from 'partial-json';
import {ObjectSchema, Schema} from 'yup';
import {pause} from '../utils/pause';

export interface Salvaged<T> {
  value: T;
  damaged: boolean;
}

const ROWS_BETWEEN_PAUSES = 25;

/** Of cut-off text, the complete rows or fields before the cut. */
function readJson(text: string, openPart: number): Salvaged<unknown> {
  try {
    return {value: JSON.parse(text), damaged: false};
  } catch {
    try {
      return {value: parseCutOff(text, openPart), damaged: true};
    } catch {
      return {value: null, damaged: true};
    }
  }
}

type FieldChecks = Record<string, (value: unknown) => boolean>;

/** Yup is slow and values repeat from row to row, so each is judged once. */
function fieldChecks<Row extends object>(
  schema: ObjectSchema<Row>,
): FieldChecks {
  return Object.fromEntries(
    Object.entries(schema.fields).map(([key, field]) => [
      key,
      weakMapMemoize((value: unknown) =>
        (field as Schema).isValidSync(value, {strict: true}),
      ),
    ]),
  );
}

/** A bad field takes its default; the row is lost only if that field has none. */
function checkRow<Row extends object>(
  raw: unknown,
  checks: FieldChecks,
  defaults: Partial<Row>,
): Salvaged<Row | null> {
  if (typeof raw !== 'object' || raw === null || Array.isArray(raw)) {
    return {value: null, damaged: true};
  }
  const fallback: Record<string, unknown> = defaults;
  const given: Record<string, unknown> = {...defaults, ...raw};
  const row: Record<string, unknown> = {};
  const keys = Object.keys(raw);
  let damaged =
    keys.length === 0 || keys.some(key => !Object.hasOwn(checks, key));
  for (const [key, isValid] of Object.entries(checks)) {
    if (isValid(given[key])) {
      row[key] = given[key];
    } else if (key in fallback) {
      row[key] = fallback[key];
      damaged = true;
    } else {
      return {value: null, damaged: true};
    }
  }
  return {value: row as Row, damaged};
}

export function salvageObject<Row extends object>(
  text: string | null,
  schema: ObjectSchema<Row>,
  defaults: Row,
): Salvaged<Row> {
  if (text === null) {
    return {value: defaults, damaged: false};
  }
  const json = readJson(text, Allow.OBJ);
  const row = checkRow<Row>(json.value, fieldChecks(schema), defaults);
  return {value: row.value ?? defaults, damaged: json.damaged || row.damaged};
}

export async function salvageRows<Row extends object>(
  text: string | null,
  schema: ObjectSchema<Row>,
  idField: keyof Row,
  defaults: Partial<Row>,
): Promise<Salvaged<Row[]>> {
  const json = readJson(text ?? '[]', Allow.ARR);
  if (!Array.isArray(json.value)) {
    return {value: [], damaged: true};
  }
  const checks = fieldChecks(schema);
  const rows = new Map<unknown, Row>();
  let damaged = json.damaged;
  for (const [index, raw] of json.value.entries()) {
    const row = checkRow(raw, checks, defaults);
    if (row.value && !rows.has(row.value[idField])) {
      rows.set(row.value[idField], row.value);
    }
    damaged ||= row.damaged;
    if ((index + 1) % ROWS_BETWEEN_PAUSES === 0) {
      await pause();
    }
  }
  return {
    value: [...rows.values()],
    damaged: damaged || rows.size < json.value.length,
  };
}
