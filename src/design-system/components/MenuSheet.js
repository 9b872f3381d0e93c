/**
 * A sheet of actions, or of choices when its items have `isChosen`. An item acts once the sheet
 * has gone.
 */

import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';
import { toneShape } from '../propShapes';
import DescribedButton from './DescribedButton';
import Glyph from './Glyph';
import Overlay from './Overlay';

const CHOICE_ICONS = { true: 'radio-button-on', false: 'radio-button-off' };

export default function MenuSheet({ title, header = null, items, onClosed }) {
  return (
    <Overlay kind="sheet" title={title} onClosed={onClosed}>
      {(close) => (
        <ScrollView>
          {header}
          {items.map(({ label, detail, icon, tone, isChosen, onPress }, index) => (
            <DescribedButton
              // eslint-disable-next-line react/no-array-index-key -- two players may share a name
              key={index}
              testID={`menu-${index}`}
              label={label}
              detail={detail}
              tone={tone}
              before={
                <Glyph name={icon ?? CHOICE_ICONS[isChosen]} tone={isChosen ? 'primary' : tone} />
              }
              accessibilityRole={isChosen === undefined ? 'button' : 'radio'}
              aria-checked={isChosen}
              onPress={() => close(onPress)}
            />
          ))}
        </ScrollView>
      )}
    </Overlay>
  );
}

MenuSheet.propTypes = {
  title: PropTypes.string.isRequired,
  header: PropTypes.node,
  items: PropTypes.arrayOf(
    PropTypes.shape({
      label: PropTypes.string.isRequired,
      detail: PropTypes.string,
      icon: PropTypes.string,
      tone: toneShape,
      isChosen: PropTypes.bool,
      onPress: PropTypes.func.isRequired,
    }),
  ).isRequired,
  onClosed: PropTypes.func.isRequired,
};
