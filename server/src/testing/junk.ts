import fc from 'fast-check';

// prettier-ignore
const AWKWARD_TEXT = [
  '', ' ', '\0', 'a\0b', '\ud800', '🐠'.repeat(30), "'; drop table accounts; --", '<script>', '%', '%00',
  '../../x', 'a\r\nb: c', '__proto__', 'constructor', 'toString', 'x'.repeat(70_000), 'alkalinity', 'Europe/Paris', 'EUR',
];
const AWKWARD_NUMBERS = [
  0,
  -1,
  0.5,
  8.2,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
];
const DATES = ['0000-01-01', '1969-12-31', '2026-03-09', '9999-12-31'];
const TIMES = [
  'T00:00:00Z',
  'T23:59:59.999999Z',
  'T00:00:00+23:59',
  'T23:59:59-23:59',
];

const anyText = fc.oneof(
  fc.string().map((text) => `${text}\0`),
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'binary' }),
);
export const anyJunk = fc.oneof(
  anyText,
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Fields whose rules are not in their JSON schema. */
const NAMED = {
  email: fc.constantFrom("o'brien+reef@example.com", ' A@EXAMPLE.COM '),
  address: fc.constantFrom('http://controller.invalid', 'ftp://a.invalid/%'),
};

function fitting(schema, ids: string[]) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => nearly(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const date = fc.constantFrom(...DATES);
  switch (schema.format ?? schema.type) {
    case 'uuid':
      return fc.oneof(fc.constantFrom(...ids), fc.uuid());
    case 'date':
      return date;
    case 'date-time':
      return fc.oneof(
        fc
          .tuple(date, fc.constantFrom(...TIMES))
          .map((parts) => parts.join('')),
        fc.nat(1e9).map((ago) => new Date(Date.now() - ago).toISOString()),
      );
    case 'string':
      return schema.pattern
        ? fc.stringMatching(new RegExp(schema.pattern))
        : anyText;
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'number':
      return fc.constantFrom(...AWKWARD_NUMBERS);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(nearly(schema.items, ids), { maxLength: 3 });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, field]) => [
            name,
            NAMED[name] ? fc.oneof(NAMED[name], anyJunk) : nearly(field, ids),
          ]),
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    default:
      return anyJunk;
  }
}

/** Mostly of a JSON schema's shape, as plain junk stops at the first check. */
export const nearly = (schema, ids: string[]) =>
  fc.oneof(
    { weight: 15, arbitrary: fitting(schema, ids) },
    { weight: 1, arbitrary: anyJunk },
  );

const bytes = fc.uint8Array({ maxLength: 300 });
const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const form = fc
  .array(
    fc.tuple(
      fc.constantFrom('file', 'id', 'thumbnail', 'other'),
      fc.oneof(anyText, bytes),
    ),
    { maxLength: 4 },
  )
  .map((parts) => {
    const data = new FormData();
    for (const [name, value] of parts) {
      data.append(
        name,
        typeof value === 'string' ? value : new Blob([JPEG_START, value]),
      );
    }
    return { body: data, headers: {} };
  });

/** Bodies that are not what their headers say. */
export const brokenBody = fc.oneof(
  form,
  fc.record({
    body: fc.oneof(
      bytes,
      anyText,
      fc.constantFrom(
        '{',
        '{"changes":[',
        'null',
        'a=1&a=2&token[]=',
        '--x\r\n',
      ),
    ),
    headers: fc.record(
      {
        'content-type': fc.constantFrom(
          'application/json',
          'text/plain',
          'image/jpeg',
          'application/x-www-form-urlencoded',
          'multipart/form-data',
          'multipart/form-data; boundary=x',
          ';;',
        ),
        'content-encoding': fc.constantFrom('identity', 'gzip', 'rot13'),
        cookie: fc.constantFrom('reef_session=%00', 'reef_session=%', '=;='),
        'x-forwarded-for': fc.constantFrom('nowhere', '::', '1.2.3'),
      },
      { requiredKeys: ['content-type'] },
    ),
  }),
);
