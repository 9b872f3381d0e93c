/**
 * One player's new name, in a game or a template.
 */

import * as z from 'zod/mini';
import { isDefaultName, nameKeyOf } from '../seating';
import { nameSchema } from '../valueSchemas';

export const playerNameSchema = nameSchema.check(
  z.refine((name) => !isDefaultName(name), 'Players does not count that name. Choose another.'),
);

export default function renamePlayer(record, from, to) {
  const renamed = (name) => (nameKeyOf(name) === nameKeyOf(from) ? to : name);
  return record.players
    ? {
        ...record,
        players: record.players.map((player) => ({ ...player, name: renamed(player.name) })),
      }
    : { ...record, playerNames: record.playerNames.map(renamed) };
}
