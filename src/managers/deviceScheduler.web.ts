import {createMemoryScheduler} from './memoryScheduler';
import {ReminderScheduler} from './reminderScheduler';

/** A closed browser tab cannot remind anyone. */
export const createDeviceScheduler = (): ReminderScheduler =>
  createMemoryScheduler('unsupported');
