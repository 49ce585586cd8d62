import {colord} from 'colord';
import fc from 'fast-check';
import {avatarColorOf, optionColors, tintOf} from '../../src/theme/tints';
import {palettes} from '../../src/theme/tokens';

const SURFACES = [
  'page',
  'panel',
  'card',
  'pressed',
  'brand-tint',
  'caution-tint',
  'bad-tint',
];
const INKS = [
  'ink',
  'ink-soft',
  'ink-faint',
  'brand-ink',
  'good',
  'caution',
  'bad',
  'link',
];

const contrast = (color, ground) => colord(color).contrast(ground);
const anyColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  const palette = palettes[scheme];

  test.each(INKS)('%s text reads on every surface', ink => {
    const tooFaintOn = SURFACES.filter(
      surface => contrast(palette[ink], palette[surface]) < 4.5,
    );
    expect(tooFaintOn).toEqual([]);
  });

  test('a primary button’s label reads', () => {
    expect(contrast(palette['on-brand'], palette.brand)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test('every option colour stands out from the page', () => {
    const faint = Object.values(optionColors[scheme]).filter(
      color => contrast(color, palette.page) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  test('a label of any colour reads, on a badge that shows', () => {
    fc.assert(
      fc.property(anyColor, color => {
        const {text, background} = tintOf(color, scheme);
        expect(contrast(text, background)).toBeGreaterThanOrEqual(4.5);
        expect(contrast(background, palette.card)).toBeGreaterThan(1.1);
      }),
      {
        seed: 7,
        numRuns: 500,
        examples: [['#000000'], ['#ffffff'], ['#'], [palette.card]],
      },
    );
  });
});

test('anyone’s initial reads on their avatar', () => {
  fc.assert(
    fc.property(
      fc.string(),
      login =>
        contrast(palettes.light['on-brand'], avatarColorOf(login)) >= 4.5,
    ),
    {seed: 7},
  );
});
