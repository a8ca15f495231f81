import fc from 'fast-check';

/** Checks a rule on the same two hundred generated values at every run. */
export function forAll<Value>(values: fc.Arbitrary<Value>, check: (value: Value) => void) {
  fc.assert(fc.property(values, check), { seed: 2718, numRuns: 200 });
}

export const anySpace = fc.string({ unit: fc.constantFrom(' ', '\t', '\n', '\u00a0', '\u3000') });
