/** A normal belief about the coefficients of a logistic model, updated one answer at a time. */
export interface Belief {
  means: number[];
  covariance: number[][];
}

// Plain loops, in place: these run thousands of times before Home is drawn.
function dot(a: readonly number[], b: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

function addTimes(sum: number[], factor: number, b: readonly number[]): void {
  for (let index = 0; index < b.length; index++)
    sum[index] = (sum[index] ?? 0) + factor * (b[index] ?? 0);
}

export const logistic = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export const priorBelief = (terms: readonly { mean: number; deviation: number }[]): Belief => ({
  means: terms.map(term => term.mean),
  covariance: terms.map(({ deviation }, row) =>
    terms.map((_, column) => (row === column ? deviation ** 2 : 0)),
  ),
});

export const logOddsOf = ({ means }: Belief, features: readonly number[]) => dot(means, features);

/** The covariance is symmetric and most features are 0, so a few of its rows give the product. */
function covarianceWith({ covariance }: Belief, features: readonly number[]): number[] {
  const product = features.map(() => 0);
  features.forEach((feature, row) => feature && addTimes(product, feature, covariance[row] ?? []));
  return product;
}

export const varianceOf = (belief: Belief, features: readonly number[]) =>
  dot(covarianceWith(belief, features), features);

/** Lets the first coefficient wander, so that older answers say less about it. */
export function drift({ covariance }: Belief, variance: number): void {
  addTimes(covariance[0] ?? [], variance, [1]);
}

/** Answers that share a topic or a sitting tend to agree, so each counts for less than one. */
const WORTH_OF_AN_ANSWER = 0.8;

/** One step of an extended Kalman filter. */
export function observe(belief: Belief, features: readonly number[], correct: boolean): void {
  const chance = logistic(logOddsOf(belief, features));
  const surprise = WORTH_OF_AN_ANSWER * (Number(correct) - chance);
  const information = WORTH_OF_AN_ANSWER * chance * (1 - chance);
  const reach = covarianceWith(belief, features);
  const damping = 1 + information * dot(reach, features);
  addTimes(belief.means, surprise / damping, reach);
  belief.covariance.forEach((row, index) =>
    addTimes(row, (-information * (reach[index] ?? 0)) / damping, reach),
  );
}
