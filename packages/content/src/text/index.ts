export * from './types';
export * from './han';
export * from './standard-forms';
export * from './entry-id';
export * from './clean-text';
export * from './clock';
