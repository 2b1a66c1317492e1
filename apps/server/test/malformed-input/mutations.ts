import fc from 'fast-check';
import { encodeCursor } from '../../src/lib/cursor';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const NUMBERS = [
  ...[0, -1, 0.001, 1e-320, 1_000_000, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31)],
  ...[8.64e15, 8.64e15 + 1, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e21, 1e308],
];
const DATES = ['0000-01-01', '0001-01-01', '1900-01-01', '2040-02-30', '2040-03-25', '9999-12-31'];
const INSTANTS = DATES.flatMap((date) =>
  ['T00:00:00Z', 'T00:00:00+23:59', 'T23:59:59.999999999-23:59', 'T02:30+01:00'].map(
    (time) => date + time,
  ),
);
const TEXT_FRAGMENTS = [
  ...['\0', '\ud800', '\udfff', '\uffff', '\u202e', '\u2028', '\u200d', '\r\n', ' ', 'İ', '😀'],
  ...['%', '\\', '\\u0000', "'", '"', '{a,b}', '<b>', '__proto__', 'NaN', '1e999'],
  ...['9'.repeat(30), 'ﷺ'.repeat(35), 'a'.repeat(5000)],
];

const fragmentArbitrary = fc.constantFrom(...TEXT_FRAGMENTS);
const numberArbitrary = fc.constantFrom(...NUMBERS);
const otherTypeArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, '', [], {}),
  fragmentArbitrary,
  numberArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

/** A cursor whose sort key is mutated before it is encoded. */
export class Cursor {
  constructor(readonly sortKey: (string | number)[]) {}

  toJSON() {
    return encodeCursor(this.sortKey);
  }
}

/** Favours values of the same format as `text`, since only those pass validation. */
function mutateText(text: string, existingIds: string[]): fc.Arbitrary<string> {
  if (/[\da-f-]{36}$/.test(text)) {
    return fc.constantFrom(...existingIds, NIL_UUID, text.toUpperCase(), `${text}\0`);
  }
  if (/^\d{4}-\d\d-\d\dT/.test(text)) return fc.constantFrom(...INSTANTS);
  if (/^\d{4}-\d\d/.test(text)) {
    return fc.constantFrom(...DATES.map((date) => date.slice(0, text.length)));
  }
  if (/^\d\d:\d\d$/.test(text)) return fc.constantFrom('00:00', '02:30', '23:00', '24:00', '99:99');
  return fc
    .tuple(fragmentArbitrary, fc.nat(text.length))
    .map(([fragment, index]) => text.slice(0, index) + fragment + text.slice(index));
}

function mutateArray(items: unknown[], existingIds: string[]): fc.Arbitrary<unknown[]> {
  return fc
    .nat(items.length - 1)
    .chain((index) =>
      mutateValue(items[index], existingIds).map((item) => items.with(index, item)),
    );
}

function mutateWithinType(value: unknown, existingIds: string[]): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return numberArbitrary;
  if (typeof value === 'string') return mutateText(value, existingIds);
  if (value instanceof Buffer) return mutateBytes(value);
  if (value instanceof Cursor) {
    return mutateArray(value.sortKey, existingIds).map(encodeCursor);
  }
  if (Array.isArray(value)) {
    const repetitions = fc.constantFrom(2, 600).map((count) => Array(count).fill(value).flat());
    return fc.oneof({ arbitrary: mutateArray(value, existingIds), weight: 5 }, repetitions);
  }
  return value instanceof Object ? mutateOneField(value, existingIds) : otherTypeArbitrary;
}

function mutateValue(value: unknown, existingIds: string[]) {
  const arbitrary = mutateWithinType(value, existingIds);
  return fc.oneof({ arbitrary, weight: 4 }, otherTypeArbitrary);
}

/** Changes one value at any depth, so that the rest of `fields` stays valid. */
export function mutateOneField(fields: object, existingIds: string[]): fc.Arbitrary<object> {
  return fc
    .constantFrom(...Object.entries(fields))
    .chain(([name, value]) =>
      mutateValue(value, existingIds).map((mutated) => ({ ...fields, [name]: mutated })),
    );
}

/** Overwrites a few bytes, and may drop all that follow them. */
export function mutateBytes(bytes: Buffer): fc.Arbitrary<Buffer> {
  return fc
    .tuple(fc.nat(bytes.length), fc.uint8Array({ maxLength: 4 }), fc.boolean())
    .map(([offset, patch, isTruncated]) =>
      Buffer.concat([
        bytes.subarray(0, offset),
        patch,
        bytes.subarray(isTruncated ? bytes.length : offset + patch.length),
      ]),
    );
}

/** Puts the values that PostgreSQL cannot store in every leaf in turn, which sampling could miss. */
export function listBoundaryMutations(value: unknown): unknown[] {
  if (typeof value === 'number') return [-1, 2 ** 31, Number.MAX_SAFE_INTEGER];
  if (typeof value === 'string') {
    const years = /^\d{4}-\d\d/.test(value) ? ['0000', '9999'] : [];
    return [`${value}\0`, `${value}\ud800`, ...years.map((year) => year + value.slice(4))];
  }
  if (value instanceof Buffer || !(value instanceof Object)) return [];
  if (value instanceof Cursor) return listBoundaryMutations(value.sortKey).map(encodeCursor);
  if (Array.isArray(value)) {
    return value.flatMap((item, index) =>
      listBoundaryMutations(item).map((mutated) => value.with(index, mutated)),
    );
  }
  return Object.entries(value).flatMap(([name, field]) =>
    listBoundaryMutations(field).map((mutated) => ({ ...value, [name]: mutated })),
  );
}
