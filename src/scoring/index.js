export * from './constants';
export * from './itemise';
export * from './standings';
