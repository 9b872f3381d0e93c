import { useEffect, useState } from 'react';
import { distinctNames, playerNamesIn } from '../game/stats/recentNames';
import { useAppState } from '../store/StoreContext';
import { nextTurn } from '../utils/createPacer';

async function readNames(collection, isWanted, onFound) {
  const names = new Set();
  // The tap that asked for them is answered first.
  await nextTurn();
  for await (const page of collection.scanSummaries()) {
    if (!isWanted()) return;
    const countBefore = names.size;
    page.flatMap(playerNamesIn).forEach((name) => names.add(name));
    if (names.size > countBefore) onFound([...names]);
  }
}

function useNamesIn(collection, isWanted) {
  const [names, setNames] = useState([]);
  useEffect(() => {
    let isReading = isWanted;
    const keepMost = (found) => setNames((known) => (found.length > known.length ? found : known));
    if (isReading) readNames(collection, () => isReading, keepMost);
    return () => {
      isReading = false;
    };
  }, [collection, isWanted]);
  return names;
}

/**
 * `{ name, key }` for the `first` names, then everyone in a stored game or template, latest game
 * first. Storage is read only while they are wanted, and the list grows as it is.
 */
export default function useKnownNames(isWanted, first = []) {
  const game = useAppState((state) => state.currentOrLast);
  const { games, templates } = useAppState((state) => state.storage);
  const played = useNamesIn(games, isWanted);
  const saved = useNamesIn(templates, isWanted);
  return distinctNames([...first, ...(game ? playerNamesIn(game) : []), ...played, ...saved]);
}
