import PropTypes from 'prop-types';

const { bool, func, number, objectOf, shape, string } = PropTypes;

/** The `rows` of `entryMeasures`. */
export const measuresShape = shape({ keyHeight: number, isFlat: bool });

export const rowShape = shape({ name: string, slug: string, actions: objectOf(func) });
