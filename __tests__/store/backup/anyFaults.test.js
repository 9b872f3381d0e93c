import fc from 'fast-check';
import { isActive } from '../../../src/game/gameState';
import { correctRound, deleteRound } from '../../../src/game/moves/correction';
import { namesOf, renameAll, resumeGame } from '../../../src/game/moves/lifecycle';
import { LATEST_NIGHT } from '../../../src/game/stats/periods';
import { standingsOf } from '../../../src/game/stats/playerFigures';
import { command, SEEDED } from '../../support/arbitraries';
import { fileOf, phoneOn, phoneWith, recordsOn } from '../../support/backups';
import { PLAIN_HAND, roundAs, setupOf } from '../../support/games';
import memoryDevice, { READS, WRITES } from '../../support/memoryDevice';
import countOnPaper, { bookOf } from '../../support/paperBook';
import { paperWinners } from '../../support/paperSheet';
import { A_WINS, B_WINS } from '../../support/players';
import { killPointsOf, playInStore, readAll, settled, stepsOfHand } from '../../support/stores';

jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] });

const HOUR = 3600000;
const WHO_IS = new Map(['Ann', 'Anne', 'Ben', 'Cy', 'Di', 'Dee'].map((name) => [name, name]));
const TABLES = ['Ann Ben Cy Di', 'Ben Cy Di Ann', 'Ann Cy Ben Di'].map((one) => one.split(' '));

const anyHand = fc.constantFrom(A_WINS, B_WINS, PLAIN_HAND);
const anyStep = fc.record({
  at: fc.nat(1),
  step: fc.oneof(
    command(5, 'start', fc.constantFrom(...TABLES)),
    command(8, 'play', anyHand),
    command(1, 'bid'),
    command(2, 'end'),
    command(1, 'pickWinner', fc.nat(1)),
    command(2, 'resume', fc.nat()),
    command(2, 'correct', fc.nat(), anyHand),
    command(1, 'strikeOut', fc.nat()),
    command(1, 'editNames', fc.nat()),
    command(1, 'rename'),
    command(1, 'remove', fc.nat()),
    command(6, 'receive', fc.boolean()),
  ),
  clockHours: fc.constantFrom(...Array(12).fill(0), 4, 24, 24, -3, -9000, 9000),
  failure: fc.constantFrom(...Array(8).fill([[], 0]), [WRITES, 1], [WRITES, 2], [READS, 2]),
  killAt: fc.option(fc.nat(), { freq: 2 }),
});

const gamesOn = ({ device }) => Object.values(recordsOn(device, 'games'));
const scoredOf = ({ rounds }) => rounds.filter(({ state }) => state === 'finalized');
const timeOf = ({ playedAt }) => Date.parse(playedAt);
const eveOf = (time) => new Date(time - 5 * HOUR);
const dayOf = (time) => eveOf(time).setHours(0, 0, 0, 0);

/** A stored game as the paper book has it. Only a named winner is taken from the record. */
function entryOf(game) {
  const hands = scoredOf(game).map(({ bids, tricks }) => [
    bids.map(({ amount }) => amount),
    game.players.map(({ id }) => tricks[id]),
  ]);
  const table = { sideCount: 2, rules: game.rules, hands };
  const named = [0, 1].filter((side) => game.winnerSideIds.includes(game.teams[side].id));
  const winners = game.isWinnerNamed ? named : paperWinners(table);
  return { seats: namesOf(game).playerNames, table, winners };
}

const isCounted = (game) => !isActive(game) && (scoredOf(game).length > 0 || game.isWinnerNamed);
const isEmpty = (game) => !isCounted(game) && game.rounds.every(({ bids }) => bids.length === 0);

function seriesOnPaper(game, past) {
  const pairsOf = ({ seats: [a, b, c, d] }) => [`${[a, c].sort()}`, `${[b, d].sort()}`];
  const [own, ...earlier] = [
    game,
    ...past.filter((one) => one.id !== game.id && timeOf(one) <= timeOf(game) && !isEmpty(one)),
  ].map(entryOf);
  const end = earlier.findIndex((one) => `${pairsOf(one).sort()}` !== `${pairsOf(own).sort()}`);
  const run = end < 0 ? earlier : earlier.slice(0, end);
  const winsOf = (pair) =>
    [own, ...run].filter((one) => one.winners.includes(pairsOf(one).indexOf(pair))).length;
  return {
    gameNumber: run.filter(({ winners }) => winners.length > 0).length + 1,
    wins: pairsOf(own).map(winsOf),
  };
}

async function expectPlainCounts(phone, met) {
  const stored = gamesOn(phone).sort((a, b) => timeOf(b) - timeOf(a));
  const past = stored.filter((game) => !isActive(game));
  const counted = past.filter(isCounted);
  const latest = counted.find((game) => dayOf(timeOf(game)) <= dayOf(Date.now()));
  const year = new Date().getFullYear();
  const periods = {
    [LATEST_NIGHT]: counted.filter(
      (game) => latest && dayOf(timeOf(game)) === dayOf(timeOf(latest)),
    ),
    [year]: counted.filter((game) => eveOf(timeOf(game)).getFullYear() === year),
    all: counted,
  };
  for (const [key, games] of Object.entries(periods)) {
    const { period, summaries } = await phone.readPeriod(key);
    const standings = standingsOf(period.key === key ? summaries : []);
    const rows = Object.values(standings).flatMap(Object.values).flat();
    expect(bookOf(rows, WHO_IS)).toEqual(countOnPaper(games.map(entryOf), WHO_IS));
  }

  expect(await readAll(phone.app, 'history')).toEqual(past);
  const game =
    stored.find(isActive) ?? past.find((one) => !isEmpty(one) && timeOf(one) <= Date.now());
  expect(phone.app.currentOrLast).toEqual(game ?? null);
  if (!game) return;
  const series = seriesOnPaper(game, past);
  expect(await phone.app.countSeries(game.id)).toEqual(series);
  if (series.gameNumber > 2) met.add('a series');
}

function actionsOn(phone, sent, onAsked) {
  const { app } = phone;
  const onPast = (act) => (pick, value) => {
    const game = app.history.items[pick % app.history.items.length];
    return game && act(game, value);
  };
  const whileActive = (act) => (value) => isActive(app.currentOrLast) && act(value);
  return {
    start: (playerNames) =>
      app.startGame({ ...setupOf({ targetScore: 100 }), playerNames }, { endCurrent: true }),
    play: whileActive((hand) => playInStore(app, hand)),
    bid: whileActive(() => stepsOfHand(PLAIN_HAND)[0](app)),
    end: () => app.endGame(),
    pickWinner: whileActive((side) => app.finishGame([app.currentOrLast.teams[side].id])),
    resume: onPast(({ id }) => [app.endGame(), app.playOn(id, resumeGame)]),
    correct: onPast((game, hand) => app.correct(game.id, correctRound, roundAs(game, 1, hand))),
    strikeOut: onPast(({ id, rounds }) => app.correct(id, deleteRound, rounds[0].id)),
    editNames: onPast((game) =>
      app.playOn(game.id, renameAll, {
        ...namesOf(game),
        playerNames: namesOf(game).playerNames.map((name) => (name === 'Di' ? 'Dee' : name)),
      }),
    ),
    rename: () => phone.rename('Ann', 'Anne'),
    remove: onPast(({ id }) => app.deleteGame(id)),
    receive: (usesBackup) =>
      phone.restore(fileOf(sent), {
        choose(conflicts) {
          conflicts.forEach(({ mine }) => onAsked(mine.id));
          return usesBackup ? conflicts : [];
        },
      }),
  };
}

const readingOf = (game) => JSON.stringify([entryOf(game), game.status]);

test('two devices, with kills, failed calls and wrong clocks, count as on paper and drop no edit unasked', async () => {
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 60, maxLength: 60 }), async (steps) => {
      const phones = [await phoneWith(), await phoneWith()];
      const clocks = [0, 1].map((at) => new Date(2026, 11, 30, 19, 0, at).getTime());
      // For each state that a game was stored in, the steps whose edits it holds.
      const edits = new Map();
      const editsIn = (game) => edits.get(JSON.stringify(game)) ?? [];

      for (const [index, { at, step, clockHours, failure, killAt }] of steps.entries()) {
        const [name, ...args] = step;
        clocks[at] += clockHours * HOUR + 60001;
        jest.setSystemTime(clocks[at]);
        await readAll(phones[at].app, 'history');
        await phones[at].app.historyActions.readMore();
        const { device, app } = phones[at];
        const [before, sent] = [at, 1 - at].map((one) => recordsOn(phones[one].device, 'games'));
        const asked = [];
        const actions = actionsOn(phones[at], Object.values(sent), (id) => asked.push(id));

        device.failNext(...failure);
        const { points, result } = await killPointsOf(device, () => actions[name](...args));
        device.failNext([], 0);
        await app.saveUnsaved();
        await app.historyActions.retryUnreadable();
        if (killAt !== null)
          phones[at] = await phoneOn(memoryDevice(points[killAt % points.length]));
        // If a write failed and a kill came before its retry, only a read can mend the list.
        if (killAt !== null && failure[0] === WRITES) await readAll(phones[at].app, 'history');
        await settled();
        await expectPlainCounts(phones[at], met);
        await settled();

        for (const game of gamesOn(phones[at])) {
          const [own, theirs] = [before[game.id], name === 'receive' ? sent[game.id] : undefined];
          const isPlayed = !own || scoredOf(game).length > scoredOf(own).length;
          const dates = [own, theirs].map((one) => one?.playedAt);
          expect(isPlayed && !theirs ? [new Date().toISOString()] : dates).toContain(game.playedAt);

          if (!edits.has(JSON.stringify(game))) {
            const isEdit = own && !theirs && !isPlayed && readingOf(own) !== readingOf(game);
            edits.set(JSON.stringify(game), [
              ...editsIn(theirs ?? own),
              ...(isEdit ? [index] : []),
            ]);
          }
          const isWhole = result?.outcome === 'done' && result.notCompared.games === 0;
          if (own && theirs && isWhole && readingOf(own) !== readingOf(theirs)) {
            met.add(asked.includes(game.id) ? 'a question' : 'an earlier copy');
            if (!asked.includes(game.id)) {
              expect(editsIn(own)).toEqual(expect.arrayContaining(editsIn(theirs)));
              const { hands } = entryOf(theirs).table;
              expect(entryOf(own).table.hands.slice(0, hands.length)).toEqual(hands);
            }
          }
        }
      }
    }),
    { ...SEEDED, numRuns: 25 },
  );
  expect(met).toEqual(new Set(['a series', 'a question', 'an earlier copy']));
});
