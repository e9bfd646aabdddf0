import * as fc from 'fast-check';
import { parseSimpleProperties, parseYamlProperties } from './parse-properties.ts';

const scalar = fc.string({ unit: fc.constantFrom(...'aaaaab1111  ::-.,/+"#\\\t\'[é'), maxLength: 4 });
const line = fc
  .tuple(
    fc.constantFrom('a: ', 'b: ', 'A: ', 'c?: ', 'd:', 'e:\n  - ', '  - ', '  '),
    fc.oneof(
      scalar,
      scalar.map((text) => `"${text}"`),
    ),
  )
  .map(([prefix, value]) => `${prefix}${value}\n`);

test('parseSimpleProperties agrees with the YAML parser on every input that it accepts', () => {
  const property = fc.property(fc.string({ unit: line, minLength: 1, maxLength: 4 }), (yaml) => {
    const properties = parseSimpleProperties(yaml);

    fc.pre(properties !== null);
    expect(properties).toEqual(parseYamlProperties(yaml));
  });

  fc.assert(property, { seed: 8, numRuns: 5000 });
});
