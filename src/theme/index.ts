export * from './colors';
export * from './covers';
export * from './layout';
export * from './typography';
export * from './useTheme';
