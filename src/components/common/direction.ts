const FIRST_LETTER =
  /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Hebrew, Arabic and the scripts between them, and their presentation forms. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Devices align text by the app's language, so users' prose has to ask for its side. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(FIRST_LETTER.exec(text)?.[0] ?? '');
