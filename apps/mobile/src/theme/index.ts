export * from './library-themes';
export * from './palette';
export * from './themed-styles';
export * from './tokens';
