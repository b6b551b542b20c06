import {
  createCustomStyleFormSchema,
  seasoningsTextSchema,
} from './customStyleSchema';

function getFirstErrorMessage(fields) {
  const schema = createCustomStyleFormSchema(['Provençal']);
  const result = schema.safeParse({
    name: 'Smoky',
    seasonings: 'cumin',
    method: 'bake',
    ...fields,
  });
  return result.error?.issues[0].message;
}

it.each([
  'cumin, smoked paprika, sumac',
  'cumin,smoked   paprika,sumac,',
  'cumin, smoked paprika and sumac.',
  'cumin, smoked paprika, and sumac',
  'cumin; smoked paprika & sumac',
  'cumin + smoked paprika / sumac',
  'cumin - smoked paprika - sumac',
  'cumin\r\nsmoked paprika\r\n\r\nsumac\r\n',
  '- cumin\n- smoked paprika\n• sumac',
  '1. cumin\n2. smoked paprika\n3) sumac',
  'cumin, smoked paprika, CUMIN, sumac',
])('parses %j as three seasonings', text => {
  expect(seasoningsTextSchema.parse(text)).toEqual([
    'cumin',
    'smoked paprika',
    'sumac',
  ]);
});

it.each([
  'sweet and sour sauce',
  '5 spice',
  'ras-el-hanout',
  'coriander',
  'za’atar',
  'كمون',
])('parses %j as one seasoning', text => {
  expect(seasoningsTextSchema.parse(text)).toEqual([text]);
});

it.each([
  ['a blank name', { name: '  ' }, 'Give the style a name'],
  ['a 31-character name', { name: 'a'.repeat(31) }, 'Keep it to 30 characters'],
  ['a duplicate name', { name: ' provencal ' }, 'You already have a style'],
  ['a built-in name', { name: 'ITALIAN' }, 'built-in styles'],
  ['a built-in label', { name: 'Chinese-inspired' }, 'built-in styles'],
  ['only separators', { seasonings: ' , and ,' }, 'Add at least one seasoning'],
  [
    'nine seasonings',
    { seasonings: 'a,b,c,d,e,f,g,h,i' },
    'Keep it to 8 seasonings',
  ],
  [
    'a 41-character seasoning',
    { seasonings: 'a'.repeat(41) },
    'Keep each seasoning to 40',
  ],
  ['an amount', { seasonings: '1/2 tsp cumin' }, 'Leave out the amounts'],
  [
    'a 10,000-character list',
    { seasonings: 'mace,'.repeat(2000) },
    'Keep it to 400 characters',
  ],
])('rejects %s', (_, fields, expectedMessage) => {
  expect(getFirstErrorMessage(fields)).toContain(expectedMessage);
});
