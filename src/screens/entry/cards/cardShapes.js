import PropTypes from 'prop-types';

const { bool, number, shape, string } = PropTypes;

export const stakeCardShape = shape({ name: string, total: string, bags: string });

export const cardMeasuresShape = shape({ isNarrow: bool, briefZoom: number });
