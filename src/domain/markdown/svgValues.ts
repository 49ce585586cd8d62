import {colord} from 'colord';

/** One that fits a 32-bit float. */
const NUMBER = String.raw`[-+]?(?:\d{0,9}\.\d+|\d{1,9}(?!\.))(?!\d)(?:[eE](?:-\d+|\+?0?\d)(?!\d))?`;
const LENGTH = `${NUMBER}(?:px|pt|em|%)?`;
const GAP = ',? ?';
const NEXT = GAP + NUMBER;
const FLAG = `${GAP}[01]`;

const matches = (pattern: string) => {
  const whole = new RegExp(`^(?:${pattern})$`);
  return (value: string) => whole.test(value);
};

const numbers = (count: number) => `(?:${NEXT}){${count}}`;
const repeated = (pattern: string) => matches(`(?! ?,)(?:${pattern})+ ?`);

const PATH_COMMANDS: Partial<Record<string, (values: string) => boolean>> = {
  m: repeated(numbers(2)),
  l: repeated(numbers(2)),
  t: repeated(numbers(2)),
  h: repeated(numbers(1)),
  v: repeated(numbers(1)),
  s: repeated(numbers(4)),
  q: repeated(numbers(4)),
  c: repeated(numbers(6)),
  a: repeated(numbers(3) + FLAG + FLAG + numbers(2)),
  z: matches(' ?'),
};

const isPath = (path: string) =>
  /^m/i.test(path) &&
  path
    .split(/(?=[a-df-z])/i)
    .every(step =>
      PATH_COMMANDS[step.charAt(0).toLowerCase()]?.(step.slice(1)),
    );

const call = (name: string, more: string) =>
  String.raw`(?:${name}) ?\( ?${NUMBER}${more} ?\)`;

const TRANSFORM = [
  call('translate|scale', `(?:${NEXT})?`),
  call('rotate', `(?:${numbers(2)})?`),
  call('matrix', numbers(5)),
].join('|');

const isOwnReference = matches(String.raw`url\(#[\w.-]+\)`);
const isWord = matches('[a-zA-Z-]+');
const isColour = (value: string) => isWord(value) || colord(value).isValid();

const CHECKS: [names: string, isValid: (value: string) => boolean][] = [
  [
    'x y x1 y1 x2 y2 cx cy dx dy r rx ry width height offset font-size stroke-width',
    matches(LENGTH),
  ],
  ['textLength', matches(`(?!-)${LENGTH}`)],
  ['opacity fill-opacity stroke-opacity stop-opacity', matches(NUMBER)],
  ['fill stroke', value => isColour(value) || isOwnReference(value)],
  ['stop-color', isColour],
  ['clip-path mask', isOwnReference],
  ['id', matches(String.raw`[\w.-]+`)],
  ['d', isPath],
  // react-native-svg drops the digit before a minus sign.
  ['points', value => isPath(`M${value}`) && !/\d-/.test(value)],
  ['viewBox', matches(NUMBER + numbers(3))],
  ['transform gradientTransform', matches(`(?:(?:${TRANSFORM}) ?)+`)],
  ['gradientUnits', matches('userSpaceOnUse|objectBoundingBox')],
  ['fill-rule clip-rule', matches('evenodd|nonzero')],
  ['stroke-linecap stroke-linejoin', matches('round')],
  ['text-anchor', matches('start|middle|end')],
  ['font-weight', matches('normal|bold|[1-9]00')],
];

const CHECKS_BY_NAME = new Map(
  CHECKS.flatMap(([names, isValid]) =>
    names.split(' ').map(name => [name, isValid]),
  ),
);

/**
 * Whether an attribute, with its spaces collapsed, is safe to draw. None can name an
 * address, and a malformed path or length would crash react-native-svg on Android.
 */
export const isSafeAttribute = (name: string, value: string): boolean =>
  CHECKS_BY_NAME.get(name)?.(value) ?? false;
