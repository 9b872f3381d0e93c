/**
 * A side's name in its colour, over its players if the name does not say them.
 */

import PropTypes from 'prop-types';
import { sideTone } from '../../design-system/palettes';
import { toneShape } from '../../design-system/propShapes';
import { namesOfSide } from '../../game/text/gameText';
import { gameShape, sideShape } from '../recordShapes';
import PairedNames from './PairedNames';

export default function SideNames({ game, side, preset, tone = undefined }) {
  const { names, players } = namesOfSide(game, side);
  return (
    <>
      <PairedNames names={names} preset={preset} tone={tone ?? sideTone(side.index)} />
      {players.length > 0 && (
        <PairedNames names={players} preset="caption" tone={tone ?? 'muted'} />
      )}
    </>
  );
}

SideNames.propTypes = {
  game: gameShape.isRequired,
  side: sideShape.isRequired,
  preset: PropTypes.string.isRequired,
  tone: toneShape,
};
