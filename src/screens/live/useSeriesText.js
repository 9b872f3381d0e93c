import { useEffect, useState } from 'react';
import { namesOf } from '../../game/moves/lifecycle';
import { seriesText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';

/** The series' score, once the earlier games have been read. '' if there is no series. */
export default function useSeriesText(game) {
  const countSeries = useAppState((state) => state.countSeries);
  const [counted, setCounted] = useState(null);
  const { id, playedAt } = game;
  // Of this game, only these bear on the series. A new date keeps the old line until it is counted.
  const basis = JSON.stringify([id, game.winnerSideIds, namesOf(game)]);

  useEffect(() => {
    let isCurrent = true;
    // The screen is drawn first.
    const timer = setTimeout(async () => {
      const series = await countSeries(id);
      if (isCurrent) setCounted(series.gameNumber > 1 ? { basis, series } : null);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [basis, id, playedAt, countSeries]);

  return counted?.basis === basis ? seriesText(game, counted.series) : '';
}
