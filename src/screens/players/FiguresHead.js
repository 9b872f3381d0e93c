/**
 * The head of a table of figures.
 */

import { View } from 'react-native';
import PropTypes from 'prop-types';
import AppText from '../../design-system/components/AppText';
import { HEADINGS, useFiguresTableStyles, widthsShape } from './figuresTable';

const HEADING = { preset: 'smallLabel', tone: 'muted' };

export default function FiguresHead({ title, widths }) {
  const styles = useFiguresTableStyles();
  return (
    <View style={[styles.frame, styles.first, styles.row]}>
      {widths.rank.width > 0 && <View style={widths.rank} />}
      <AppText {...HEADING} accessibilityRole="header" style={styles.name}>
        {title}
      </AppText>
      {['won', 'rate', 'streak'].map((column) => (
        <AppText key={column} {...HEADING} style={[styles.figure, widths[column]]}>
          {HEADINGS[column]}
        </AppText>
      ))}
      <View style={styles.chevron} />
    </View>
  );
}

FiguresHead.propTypes = { title: PropTypes.string.isRequired, widths: widthsShape.isRequired };
