import { isConfirmationWord } from '../confirmationWord';

it.each([
  [' delete ', 'DELETE'],
  ['удалить', 'УДАЛИТЬ'],
  ['sil', 'SİL'],
  ['SIL', 'SİL'],
  ['sıl', 'SİL'],
  ['löschen', 'LÖSCHEN'],
  ["o'chirish", 'O‘CHIRISH'],
  ['削除', '削除'],
])('accepts %j for %s', (typedText, expectedWord) => {
  expect(isConfirmationWord(typedText, expectedWord)).toBe(true);
});

it.each([
  ['', 'DELETE'],
  ['delet', 'DELETE'],
  ['delete all', 'DELETE'],
  ['DELETE', 'SİL'],
])('refuses %j for %s', (typedText, expectedWord) => {
  expect(isConfirmationWord(typedText, expectedWord)).toBe(false);
});
