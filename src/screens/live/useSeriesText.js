import { useEffect, useState } from 'react';
import { namesOf } from '../../game/moves/lifecycle';
import { seriesText } from '../../game/text/gameText';
import { useAppState } from '../../store/StoreContext';

/** The series' score, once the earlier games have been read. '' if there is no series. */
export default function useSeriesText(game) {
  const countSeries = useAppState((state) => state.countSeries);
  const [counted, setCounted] = useState(null);
  // Of this game, only these bear on the series.
  const basis = JSON.stringify([game.id, game.winnerSideIds, namesOf(game)]);

  useEffect(() => {
    let isCurrent = true;
    // The screen is drawn first.
    const timer = setTimeout(async () => {
      const series = await countSeries();
      if (isCurrent && series.gameNumber > 1) setCounted({ basis, series });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [basis, countSeries]);

  return counted?.basis === basis ? seriesText(game, counted.series) : '';
}
