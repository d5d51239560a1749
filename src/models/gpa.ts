import {number, object, ObjectSchema, string} from 'yup';
import {storedInstant, storedText} from './fields';

export const SCALES = [4.5, 4.3, 4] as const;

export type Scale = (typeof SCALES)[number];

export const DEFAULT_SCALE: Scale = 4.5;
export const CREDIT_RANGE = {min: 0.5, max: 10};
export const GRADE_RANGE = {min: 0, max: Math.max(...SCALES)};
export const NAME_LIMIT = 60;
export const COURSE_LIMIT = 50;
export const TERM_LIMIT = 100;

export interface GpaTerm {
  id: string;
  name: string;
  scale: Scale;
  createdAt: string | null;
}

export interface GpaCourse {
  id: string;
  termId: string;
  name: string;
  credits: number | null;
  gradePoint: number | null;
  /** Present only while the typed text is refused, so that it is not lost. */
  refusedCredits?: string;
  refusedGrade?: string;
}

export const storedTerm: ObjectSchema<GpaTerm> = object({
  id: string().required(),
  name: storedText(NAME_LIMIT),
  scale: number<Scale>().oneOf(SCALES).required(),
  createdAt: storedInstant,
});

export const storedCourse: ObjectSchema<GpaCourse> = object({
  id: string().required(),
  termId: string().required(),
  name: storedText(NAME_LIMIT),
  credits: number()
    .min(CREDIT_RANGE.min)
    .max(CREDIT_RANGE.max)
    .nullable()
    .defined(),
  gradePoint: number()
    .min(GRADE_RANGE.min)
    .max(GRADE_RANGE.max)
    .nullable()
    .defined(),
  refusedCredits: string(),
  refusedGrade: string(),
});
