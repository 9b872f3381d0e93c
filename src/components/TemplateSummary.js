/**
 * A template's name, mode, sides and rules.
 */

import AppText from '../design-system/components/AppText';
import SplitRow from '../design-system/components/SplitRow';
import { ruleSummary, setupSidesText } from '../game/text/ruleText';
import { MODE_LABELS } from '../game/words';
import { templateShape } from './recordShapes';

export default function TemplateSummary({ template }) {
  return (
    <>
      <SplitRow label={template.name} preset="strong" tone="text">
        <AppText preset="detail" tone="muted">
          {MODE_LABELS[template.mode]}
        </AppText>
      </SplitRow>
      <AppText preset="detail">{setupSidesText(template).join('\n')}</AppText>
      <AppText preset="caption" tone="muted">
        {ruleSummary(template.rules)}
      </AppText>
    </>
  );
}

TemplateSummary.propTypes = { template: templateShape.isRequired };
