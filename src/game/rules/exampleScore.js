import { itemiseRound } from '../../scoring';
import { countOf, deltaText } from '../words';

/** What the engine gives a side whose players each bid and took `[kind, amount, taken]`. */
export default function exampleScore({ hasReneged, ...rules }, ...hands) {
  const { side } = itemiseRound({
    sides: [{ id: 'side', playerIds: [...hands.keys()] }],
    bids: hands.flatMap(([kind, amount], playerId) => (kind ? [{ playerId, kind, amount }] : [])),
    tricks: hands.map(([, , taken]) => taken),
    rules: { ...rules, bagPenaltyOn: false },
    bags: {},
    renegedSideId: hasReneged && 'side',
  });
  return `${deltaText(side.delta)}${side.bagsAdded > 0 ? ` and ${countOf(side.bagsAdded, 'bag')}` : ''}`;
}
