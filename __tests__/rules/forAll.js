import * as fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. */
export const forAll = (inputs, check) =>
  fc.assert(fc.property(fc.record(inputs), check), {seed: 1345, numRuns: 500});
