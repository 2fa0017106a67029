import type { Texts } from './types';

export const problems = {
  required: ['Fill this in.', 'Bitte ausfüllen.'],
  notNumber: ['Enter a number, such as 12 or 65.5.', 'Gib eine Zahl ein, etwa 12 oder 65,5.'],
  negative: ['The number cannot be negative.', 'Die Zahl darf nicht negativ sein.'],
  ambiguous: [
    'This is ambiguous: the separator could mean thousands or decimals. Write 1000 or 1.5.',
    'Das ist mehrdeutig: Das Trennzeichen kann Tausender oder Dezimalstellen meinen. Schreibe 1000 oder 1,5.',
  ],
  notWhole: ['Enter a whole number.', 'Gib eine ganze Zahl ein.'],
  tooPrecise: ['Use at most two decimals.', 'Höchstens zwei Nachkommastellen.'],
  duplicateName: ['This name is already in the list.', 'Dieser Name steht schon in der Liste.'],
  noExercise: ['Name at least one exercise.', 'Gib mindestens eine Übung an.'],
  nothingToDo: [
    'Every phase would be skipped. Raise the stations or the runs.',
    'Jede Phase würde entfallen. Erhöhe die Stationen oder die Läufe.',
  ],
  tooLong: ['Use at most {{max}} characters.', 'Höchstens {{max}} Zeichen.'],
  tooMany: ['At most {{max}} are allowed.', 'Höchstens {{max}} sind erlaubt.'],
  outOfRange: [
    'Enter a number from {{min}} to {{max}}.',
    'Gib eine Zahl von {{min}} bis {{max}} ein.',
  ],
} satisfies Texts;
