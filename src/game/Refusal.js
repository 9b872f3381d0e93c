/** A move that the game does not allow. Its message is written for the scorekeeper. */
export default class Refusal extends Error {}

export function refuseIf(reason) {
  if (reason) throw new Refusal(reason);
}

export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input);
  refuseIf(result.error?.issues[0].message);
  return result.data;
}
