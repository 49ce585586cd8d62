export * from './tints';
export * from './tokens';
export * from './useTheme';
