import { describe, expect, jest, test } from '@jest/globals';
import {
  emailSchema,
  FIELD_MESSAGES,
  gateNameSchema,
  placeNameSchema,
  sixDigitCodeSchema,
} from './form-fields.ts';

function getMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

describe('emailSchema', () => {
  test('refuses long input without normalising it', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    expect(getMessage(emailSchema, `a${'\u0301\u0316'.repeat(1000)}`)).toBe(
      FIELD_MESSAGES.emailInvalid
    );
    expect(normalize).not.toHaveBeenCalled();
    normalize.mockRestore();
  });

  test.each([
    [' Ada@Example.COM\n', 'ada@example.com'],
    ['ada @ example. com', 'ada@example.com'],
    ['\u202aada@example.com\u202c', 'ada@example.com'],
    ['ａｄａ１＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ada1@example.com'],
    ["o'neil+gate@mail.example.co.uk", "o'neil+gate@mail.example.co.uk"],
    ['Jörg@Bücher.example', 'jörg@bücher.example'],
  ])('reads %j as %j', (input, expectedAddress) => {
    expect(emailSchema.parse(input)).toBe(expectedAddress);
  });

  test.each([
    '',
    'ada',
    'ada@example',
    'ada@example,com',
    'a..b@example.com',
    'a@b@example.com',
    `a@${'b.'.repeat(200)}com`,
  ])('refuses %j', (input) => {
    expect(getMessage(emailSchema, input)).toBe(FIELD_MESSAGES.emailInvalid);
  });
});

describe('sixDigitCodeSchema', () => {
  test.each([
    '012789',
    ' 012 789 ',
    '012-789',
    '٠١٢٧٨٩',
    '۰۱۲۷۸۹',
    '०१२७८९',
    '０１２７８９',
    '𝟘𝟙𝟚𝟟𝟠𝟡',
    '\u200f012789',
  ])('reads %j', (input) => {
    expect(sixDigitCodeSchema.parse(input)).toBe('012789');
  });

  test.each(['', '12345', '1234567', '12345O'])('refuses %j', (input) => {
    expect(getMessage(sixDigitCodeSchema, input)).toBe(
      FIELD_MESSAGES.codeInvalid
    );
  });
});

describe('name schemas', () => {
  test('count an emoji as one character, and keep joiners', () => {
    for (const name of ['🏠'.repeat(30), '👨‍👩‍👧', 'خانه‌ی ما']) {
      expect(placeNameSchema.parse(` ${name} `)).toBe(name);
    }
    expect(getMessage(placeNameSchema, 'a'.repeat(31))).toBe(
      FIELD_MESSAGES.placeNameTooLong
    );
  });

  test.each([
    [' \u200b ', FIELD_MESSAGES.nameEmpty],
    ['a'.repeat(41), FIELD_MESSAGES.nameTooLong],
    ['two\nlines', FIELD_MESSAGES.nameUnprintable],
    ['half \ud83d', FIELD_MESSAGES.nameUnprintable],
  ])('refuse %j', (input, expectedMessage) => {
    expect(getMessage(gateNameSchema, input)).toBe(expectedMessage);
  });
});
