/**
 * What is wrong with one field of a form, shown and spoken.
 */

import PropTypes from 'prop-types';
import { get, useFormState } from 'react-hook-form';
import AppText from '../../design-system/components/AppText';
import useAnnouncement from '../../design-system/useAnnouncement';
import { formShape } from '../recordShapes';

export default function ErrorLine({ form, path, label }) {
  'use no memo';

  // The library changes its errors in place, which a memoised render would miss.
  const { errors } = useFormState({ control: form.control, name: path });
  const message = get(errors, path)?.message;
  useAnnouncement(message && `${label}: ${message}`);
  return message ? (
    <AppText preset="detail" tone="bad" role="alert">
      {message}
    </AppText>
  ) : null;
}

ErrorLine.propTypes = {
  form: formShape.isRequired,
  path: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
};
