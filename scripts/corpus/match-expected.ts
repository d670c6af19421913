import Big from 'big.js';

type JsonObject = Record<string, unknown>;

const TIMESTAMP = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(\.\d+)?Z$/;
const DECIMAL = /^-?\d+(\.\d+)?$/;
const UNORDERED_FIELD = 'signers';

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Strings match after collapsing whitespace, and timestamps to the second. */
function normalize(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.trim().replace(/\s+/g, ' ').replace(TIMESTAMP, '$1Z');
}

function isMatch(expected: unknown, actual: unknown): boolean {
  return findMismatches(expected, actual).length === 0;
}

/** Null when `expected` is an ordinary object and not one of the four matchers. */
function applyMatcher(
  { anyOf, matches, min, decimal }: JsonObject,
  actual: unknown,
): boolean | null {
  if (Array.isArray(anyOf)) return anyOf.some((option) => isMatch(option, actual));
  if (typeof matches === 'string') {
    return typeof actual === 'string' && new RegExp(matches).test(actual);
  }
  if (typeof min === 'number') return typeof actual === 'number' && actual >= min;
  if (typeof decimal === 'string') {
    return DECIMAL.test(String(actual)) && Big(decimal).eq(String(actual));
  }
  return null;
}

/** Backtracks, since a loose expectation can fit the only item that a stricter one accepts. */
function matchesInAnyOrder([first, ...rest]: unknown[], actual: unknown[]): boolean {
  if (first === undefined) return true;
  return actual.some((item, index) => {
    const otherItems = actual.filter((_, otherIndex) => otherIndex !== index);
    return isMatch(first, item) && matchesInAnyOrder(rest, otherItems);
  });
}

/** Describes each value in which `actual` departs from the subset `expected`. */
export function findMismatches(expected: unknown, actual: unknown, path = ''): string[] {
  const mismatch = [
    `${path}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`,
  ];
  if (Array.isArray(expected)) {
    if (!Array.isArray(actual) || actual.length !== expected.length) return mismatch;
    if (path === `.${UNORDERED_FIELD}` && matchesInAnyOrder(expected, actual)) return [];
    return expected.flatMap((item, index) =>
      findMismatches(item, actual[index], `${path}[${index}]`),
    );
  }
  if (!isObject(expected)) return normalize(expected) === normalize(actual) ? [] : mismatch;

  const matcherResult = applyMatcher(expected, actual);
  if (matcherResult !== null) return matcherResult ? [] : mismatch;
  if (!isObject(actual)) return mismatch;
  return Object.entries(expected).flatMap(([key, value]) =>
    findMismatches(value, actual[key], `${path}.${key}`),
  );
}
