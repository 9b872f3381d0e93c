/**
 * The one link that the step may need beside its words: the way out of a count that is off, the way
 * back from a team's Nil…, or Renege.
 */

import { allowsRenege, stepOf } from '../../../game/round/roundShape';
import { openedTeamsOf } from '../../../game/round/teamRows';
import { statusOf } from '../../../game/text/entryText';
import useEntry, { useEntryApi } from '../useEntry';
import DealOffer from './DealOffer';
import RejoinButton from './RejoinButton';
import RenegeButton from './RenegeButton';

const LINKS = { rejoin: <RejoinButton />, deal: <DealOffer />, renege: <RenegeButton /> };

function linkFor({ game, round }, corrected) {
  if (stepOf(round) === 'bids') return openedTeamsOf(game, round).length > 0 && 'rejoin';
  if (round.index === 1 && !corrected && statusOf(game, round).isWrong) return 'deal';
  return allowsRenege(game, round) && 'renege';
}

export default function StepLink() {
  const { corrected } = useEntryApi();
  return LINKS[useEntry((view) => linkFor(view, corrected))];
}
