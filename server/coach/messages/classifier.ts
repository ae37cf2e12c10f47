import { sortBy, sumBy } from 'es-toolkit';

/** What an example has, and how strongly. */
export type Features = [name: string, strength: number][];

export const withStrength = (names: string[], strength: number): Features =>
  names.map(name => [name, strength]);

const PASSES = 20;
const FIRST_STEP = 0.03;
/** Pulls weights toward zero, so that no rare word decides alone. */
const SHRINKAGE = 0.02;

/** Logistic regression by gradient descent. What it returns gives the log-odds of a positive. */
export function trainClassifier(positives: Features[], negatives: Features[]) {
  const weights = new Map<string, { value: number }>();
  const weightOf = (name: string) => {
    const weight = weights.get(name) ?? { value: 0 };
    weights.set(name, weight);
    return weight;
  };
  const labelled = (group: Features[], label: number) =>
    group.map((features, place) => ({
      terms: features.map(([name, strength]) => ({ weight: weightOf(name), strength })),
      label,
      // Multiples of an irrational number mix the examples evenly, and the same way every time.
      turn: (place * Math.SQRT2) % 1,
    }));
  const examples = sortBy([...labelled(positives, 1), ...labelled(negatives, 0)], ['turn']);

  for (let pass = 0; pass < PASSES; pass++) {
    const step = FIRST_STEP / (1 + pass / 5);
    for (const { terms, label } of examples) {
      const logOdds = sumBy(terms, ({ weight, strength }) => weight.value * strength);
      const error = label - 1 / (1 + Math.exp(-logOdds));
      for (const { weight, strength } of terms)
        weight.value += step * (error * strength - SHRINKAGE * weight.value);
    }
  }
  return (features: Features) =>
    sumBy(features, ([name, strength]) => (weights.get(name)?.value ?? 0) * strength);
}
