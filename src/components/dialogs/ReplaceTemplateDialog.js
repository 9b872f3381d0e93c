/**
 * Asks before a template gives way to another of its name, and shows what would be lost.
 */

import ConfirmDialog from '../../design-system/components/ConfirmDialog';
import Panel from '../../design-system/components/Panel';
import { replaceTemplateQuestion } from '../../game/text/setupText';
import { templateShape } from '../recordShapes';
import TemplateSummary from '../TemplateSummary';

export default function ReplaceTemplateDialog({ template, ...dialogProps }) {
  return (
    <ConfirmDialog {...replaceTemplateQuestion(template)} {...dialogProps}>
      <Panel testID="replaced-template">
        <TemplateSummary template={template} />
      </Panel>
    </ConfirmDialog>
  );
}

ReplaceTemplateDialog.propTypes = { template: templateShape.isRequired };
