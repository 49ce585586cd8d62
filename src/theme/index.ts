export {avatarColorOf, optionColors, tintOf} from './tints';
export {
  floatingShadow,
  fonts,
  palettes,
  textSizes,
  type ColorName,
  type Scheme,
} from './tokens';
export {
  isWindowWide,
  useColors,
  useIsWide,
  useOptionColors,
  useScheme,
  WideContext,
} from './useTheme';
