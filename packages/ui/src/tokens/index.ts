export * from './colors.ts';
export * from './layout.ts';
export * from './logo.ts';
export * from './typography.ts';
