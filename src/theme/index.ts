export * from './palettes';
export * from './tokens';
