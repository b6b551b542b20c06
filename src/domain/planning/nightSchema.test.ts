import {
  backupNameSchema,
  countCharacters,
  mealNameSchema,
  notesSchema,
} from './nightSchema';

function getErrorMessages(schema, text) {
  return schema.safeParse(text).error?.issues.map(issue => issue.message);
}

describe('countCharacters', () => {
  it.each(['🍕', '👩🏽‍🍳', '🇮🇹', 'e\u0301'])('counts %s as one', text => {
    expect(countCharacters(text)).toBe(1);
  });
});

describe('mealNameSchema', () => {
  it('turns pasted lines into one trimmed line', () => {
    expect(mealNameSchema.parse('  Fish\n\tpie ')).toBe('Fish pie');
  });

  it('rejects a name of only spaces', () => {
    expect(getErrorMessages(mealNameSchema, '   ')).toEqual([
      'Give the meal a name.',
    ]);
  });

  it('rejects a meal name of only invisible characters', () => {
    expect(mealNameSchema.safeParse('\u200F \u200B').success).toBe(false);
  });

  it('accepts 80 emoji', () => {
    expect(mealNameSchema.parse('🍕'.repeat(80))).toBe('🍕'.repeat(80));
  });

  it('rejects 81 characters and states the excess', () => {
    expect(getErrorMessages(mealNameSchema, 'a'.repeat(81))).toEqual([
      'Keep it to 80 characters. That’s 1 too many.',
    ]);
  });
});

describe('backupNameSchema', () => {
  it('accepts an empty name', () => {
    expect(backupNameSchema.parse(' ')).toBe('');
  });
});

describe('notesSchema', () => {
  it('keeps inner line breaks', () => {
    expect(notesSchema.parse('Defrost\nfirst\n')).toBe('Defrost\nfirst');
  });

  it('accepts 200 characters', () => {
    expect(notesSchema.parse('é'.repeat(200))).toHaveLength(200);
  });

  it('rejects a 10,000-character paste', () => {
    expect(getErrorMessages(notesSchema, 'a'.repeat(10_000))).toEqual([
      'Keep it to 200 characters. That’s 9800 too many.',
    ]);
  });
});
