export * from './bids';
export * from './constants';
export * from './endings';
export * from './itemise';
export * from './standings';
export * from './sums';
