const WARNING_DISTANCE = 2;

export const isNearBagPenalty = ({ rules, bags }, sideId) =>
  rules.bagPenaltyOn && rules.bagLimit - bags[sideId] <= WARNING_DISTANCE;
