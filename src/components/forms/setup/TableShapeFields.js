/**
 * The mode and the number of sides. Three sides rarely deal 13, so they get their deals here too.
 */

import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import AppText from '../../../design-system/components/AppText';
import Segments from '../../../design-system/components/Segments';
import { space, wrapping } from '../../../design-system/tokens';
import { MAX_FONT_SCALE } from '../../../design-system/typography';
import useTextScale from '../../../design-system/useTextScale';
import { readSetup, shapeOf } from '../../../game/forms/formValues';
import { reseated, seatOrderFor } from '../../../game/forms/reseating';
import { choosesDeal } from '../../../game/forms/tableDeal';
import { THREE_SIDED_DEALS } from '../../../game/round/roundPreview';
import { USUAL_TRICKS } from '../../../game/rules';
import { SIDE_COUNTS } from '../../../game/seating';
import { MODE_LABELS } from '../../../game/words';
import { formShape } from '../../recordShapes';

const MODES = Object.entries(MODE_LABELS);
const DEALS = [USUAL_TRICKS, ...THREE_SIDED_DEALS].map((count) => [`${count}`, `${count}`]);

const styles = StyleSheet.create({ line: { ...wrapping, gap: space.sm } });

// The room that one option's words need. Sized by its content, a choice fills a phone's whole line.
const OPTION_WIDTHS = { modes: 80, teams: 80, individual: 90, deals: 48 };

export default function TableShapeFields({ form }) {
  const { mode, sideCount, deal } = useWatch({
    control: form.control,
    compute: (typed) => ({
      ...shapeOf(typed),
      deal: choosesDeal(readSetup(typed)) ? typed.rules.tricksPerRound : null,
    }),
  });
  const textScale = Math.min(useTextScale(), MAX_FONT_SCALE.slot);
  const roomFor = (kind, options) => ({
    flexBasis: OPTION_WIDTHS[kind] * options.length * textScale,
    flexGrow: 1,
    maxWidth: '100%',
  });
  const sideNoun = mode === 'teams' ? 'teams' : 'players';

  const change = (path, value) => {
    const before = shapeOf(form.getValues());
    form.change(path, value);
    const names = form.getValues('playerNames');
    const order = seatOrderFor(names, before, shapeOf(form.getValues()));
    if (order) form.rearrange('playerNames', reseated(names, order), order);
  };

  return (
    <>
      <View style={styles.line}>
        <Segments
          label="Mode"
          options={MODES}
          value={mode}
          onChange={(next) => change('mode', next)}
          style={roomFor('modes', MODES)}
        />
        <Segments
          label={`Number of ${sideNoun}`}
          options={SIDE_COUNTS[mode].map((count) => [count, `${count} ${sideNoun}`])}
          value={sideCount}
          onChange={(count) => change(`sideCounts.${mode}`, count)}
          style={roomFor(mode, SIDE_COUNTS[mode])}
        />
      </View>
      {deal !== null && (
        <View style={styles.line}>
          <AppText>Tricks per round</AppText>
          <Segments
            label="Usual deals"
            options={DEALS}
            value={deal}
            onChange={(count) => form.change('rules.tricksPerRound', count)}
            style={roomFor('deals', DEALS)}
          />
        </View>
      )}
    </>
  );
}

TableShapeFields.propTypes = { form: formShape.isRequired };
