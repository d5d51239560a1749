import * as fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. */
export const forAll = (inputs, check, numRuns = 500) =>
  fc.assert(fc.property(fc.record(inputs), check), {seed: 1345, numRuns});
