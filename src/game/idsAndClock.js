/**
 * The only inputs of this layer that are not arguments: fresh ids and the time.
 */

import { v4 as uuid } from 'uuid';

export const newId = () => uuid();

export const timestamp = () => new Date().toISOString();

/** Now, unless the clock was set back: a game never ends before it starts. */
export const endTimeOf = ({ createdAt }) =>
  Date.now() < Date.parse(createdAt) ? createdAt : timestamp();
