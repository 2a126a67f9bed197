import type * as en from '../en';

export const feedback: typeof en.feedback = {
  title: 'Feedback',
  introduction: 'Was können wir besser machen?',
  category: 'Kategorie',
  categories: { idea: 'Idee', bug: 'Fehler', other: 'Sonstiges' },
  message: 'Nachricht',
  tooShort: (length) => `Bitte schreiben Sie mindestens ${length} Zeichen.`,
  tooLong: (length) => `Bitte schreiben Sie höchstens ${length} Zeichen.`,
  send: 'Senden',
  thankYouTitle: 'Vielen Dank',
  thankYouMessage: 'Ihre Nachricht ist angekommen. Sie hilft uns, Ferrule besser zu machen.',
  discardTitle: 'Nachricht verwerfen?',
  discard: 'Verwerfen',
  keepWriting: 'Weiterschreiben',
};
