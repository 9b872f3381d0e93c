import { rulesForm, readRules } from '../../../src/game/forms/formValues';
import { moveSeat } from '../../../src/game/forms/reseating';
import { nameSchema, templateNameSchema } from '../../../src/game/valueSchemas';
import { DEFAULT_RULES, rulesSchema } from '../../../src/game/rules';
import { inlineName } from '../../../src/game/words';

const outcome = ({ data, error }) => data ?? error.issues[0].message;

describe('a name', () => {
  test.each([
    ['  Ann  ', 'Ann'],
    ['\u00A0Zoë\u3000', 'Zoë'],
    ['李雷', '李雷'],
    ['<b>Al</b>', '<b>Al</b>'],
    ['👩‍👩‍👧', '👩‍👩‍👧'],
    ['🂡'.repeat(20), '🂡'.repeat(20)],
    [` ${'x'.repeat(20)} `, 'x'.repeat(20)],
    ['The Rodriguezes👨‍👩‍👧‍👦', 'The Rodriguezes👨‍👩‍👧‍👦'],
    ['👨‍👩‍👧‍👦'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)],
    ['e\u0301'.repeat(20), 'e\u0301'.repeat(20)],
    ['e\u0301'.repeat(21), 'Name must be 20 characters or fewer'],
    [`e${'\u0301'.repeat(400)}`, 'Name must be 20 characters or fewer'],
    ['x'.repeat(21), 'Name must be 20 characters or fewer'],
    ['', 'Name cannot be empty'],
    [' \t', 'Name cannot be empty'],
    ['\u200B\u200D\uFE0F', 'Name cannot be empty'],
    ['\u3164\u2800', 'Name cannot be empty'],
  ])('%j gives %j', (typed, expected) => {
    expect(outcome(nameSchema.safeParse(typed))).toBe(expected);
  });

  test('of a template may have 30 characters', () => {
    expect(outcome(templateNameSchema.safeParse('x'.repeat(30)))).toHaveLength(30);
    expect(outcome(templateNameSchema.safeParse('x'.repeat(31)))).toBe(
      'Name must be 30 characters or fewer',
    );
  });

  test('written right to left is isolated from the score beside it', () => {
    expect(inlineName('ليلى')).toBe('\u200E\u2068ليلى\u2069');
    expect(inlineName('Zoë 🂡')).toBe('Zoë 🂡');
  });
});

describe('a typed target', () => {
  const read = (changes) =>
    outcome(rulesSchema.safeParse(readRules({ ...rulesForm(DEFAULT_RULES), ...changes })));

  test.each([
    [' 300 ', 300],
    ['0300', 300],
    ['３００', 300],
    ['1,000', 1000],
    ['100', 100],
    ['+100', 100],
    ['٣٠٠', 300],
    ['۴۵۰', 450],
    ['२५०', 250],
    ['১০০০', 1000],
    ['\u200F١٬٠٠٠', 1000],
  ])('%j is %i', (typed, value) => {
    expect(read({ targetScore: typed }).targetScore).toBe(value);
  });

  test.each([
    '',
    '99',
    '1001',
    '-300',
    '300.5',
    '3e2',
    '0x12C',
    '30 0',
    '3,00',
    'abc',
    '9'.repeat(400),
  ])('%j is refused with the range', (typed) => {
    expect(read({ targetScore: typed })).toBe('Enter a whole number from 100 to 1000');
  });

  test.each(['100', '-100', '−100', '+100'])('%j is a penalty of 100', (typed) => {
    expect(read({ bagPenaltyPoints: typed }).bagPenaltyPoints).toBe(100);
  });

  test('is kept while hidden, and cannot block the form if it is bad', () => {
    expect(read({ roundStyle: 'progressive', targetScore: '300' }).targetScore).toBe(300);
    expect(read({ roundStyle: 'progressive', targetScore: 'abc' }).targetScore).toBe(500);
  });
});

test('moving a seat shifts the names between', () => {
  expect(moveSeat(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
  expect(moveSeat(['a', 'b', 'c', 'd'], 3, 1)).toEqual(['a', 'd', 'b', 'c']);
});
