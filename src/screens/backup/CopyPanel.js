/**
 * One of two copies of a game or a template.
 */

import PropTypes from 'prop-types';
import TemplateSummary from '../../components/TemplateSummary';
import AppText from '../../design-system/components/AppText';
import Panel from '../../design-system/components/Panel';
import { isGame } from '../../game/stored/copies';
import { changedText, copyLines } from '../../game/text/copyText';

export default function CopyPanel({ title, copy, other, testID }) {
  const changed = changedText(copy, other);
  const lines = copyLines(copy, other);
  return (
    <Panel testID={testID}>
      <AppText preset="label">{title}</AppText>
      {changed !== '' && (
        <AppText preset="caption" tone="muted">
          {changed}
        </AppText>
      )}
      {!isGame(copy) && <TemplateSummary template={copy} />}
      {lines.length > 0 && <AppText preset="detail">{lines.join('\n')}</AppText>}
    </Panel>
  );
}

const copyShape = PropTypes.shape({ changedAt: PropTypes.string });

CopyPanel.propTypes = {
  title: PropTypes.string.isRequired,
  copy: copyShape.isRequired,
  other: copyShape.isRequired,
  testID: PropTypes.string.isRequired,
};
