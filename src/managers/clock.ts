import {deviceZone} from './deviceZone';

export interface Clock {
  now(): Date;
  zone(): string;
}

export const deviceClock: Clock = {
  now: () => new Date(),
  zone: deviceZone,
};
