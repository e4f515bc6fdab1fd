import { parseDecimal } from '../../src/utils/decimalParser';

describe.each(['.', ','])(
  'with the decimal separator "%s"',
  decimalSeparator => {
    test.each([
      ['0,30', 0.3],
      ['0.1446', 0.1446],
      ['0,008', 0.008],
      ['0.008', 0.008],
      [',5', 0.5],
      ['75.', 75],
      [' 2 600 ', 2600],
      ['2\u202f600,5', 2600.5],
      ["2'600", 2600],
      ['1,234.5', 1234.5],
      ['1.234,5', 1234.5],
      ['1,00,000', 100000],
      ['-10', -10],
      ['\u0667\u066b\u06f5', 7.5],
      ['− 10', -10],
    ])('reads %j as %d', (text, expected) => {
      expect(parseDecimal(text, decimalSeparator)).toBe(expected);
    });

    test.each([
      '',
      ' ',
      'abc',
      '-',
      '.',
      '1e3',
      '0x10',
      '1,2,3',
      '1.2.3',
      '12 kg',
      'Infinity',
    ])('rejects %j', text => {
      expect(parseDecimal(text, decimalSeparator)).toBeNull();
    });
  },
);

test.each([
  ['2,600', '.', 2600],
  ['2,600', ',', 2.6],
  ['2.600', '.', 2.6],
  ['2.600', ',', 2600],
])(
  'reads the ambiguous %j by the locale separator %j',
  (text, decimalSeparator, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected);
  },
);
