const {colord} = require('colord');
const {fonts, palettes, radii, textSizes} = require('./src/theme/tokens');

const mapEntries = (object, toEntry) =>
  Object.fromEntries(Object.entries(object).map(toEntry));

const variablesOf = palette =>
  mapEntries(palette, ([name, color]) => {
    const {r, g, b} = colord(color).toRgb();
    return [`--${name}`, `${r} ${g} ${b}`];
  });

// Each sets variables on every element, used or not, which slows restyling. Use `style` instead.
const PLUGINS_WITH_VARIABLES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.tsx']},
  presets: [require('nativewind/preset')],
  corePlugins: {
    ...Object.fromEntries(PLUGINS_WITH_VARIABLES.map(name => [name, false])),
    // `font-semibold` names a family here; a weight on top would be faked.
    fontWeight: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, ([name]) => [
        name,
        `rgb(var(--${name}) / <alpha-value>)`,
      ]),
    },
    borderRadius: mapEntries(radii, ([name, size]) => [name, `${size}px`]),
    fontSize: mapEntries(textSizes, ([name, sizes]) => [
      name,
      sizes.map(size => `${size}px`),
    ]),
    extend: {fontFamily: fonts},
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': variablesOf(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variablesOf(palettes.dark),
        },
      }),
  ],
};
