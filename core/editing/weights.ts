import { round, sumBy } from 'es-toolkit';
import * as z from 'zod';
import type { ItemProblem } from '../content/itemChecks';
import { domainSchema, type Domain } from '../content/schema';
import type { WeightsRequest } from '../wire/admin';
import { problemsOf } from './typedItem';

/** Percentages typed to two places can miss 100 by this much through rounding alone. */
const ROUNDING = 0.0005;
const FLOAT_DUST = 1e-12;

const weight = z.number('Enter a number').positive('Every domain needs some weight');
const typedDomains = z.object({ domains: z.array(domainSchema.extend({ weight })) });

export const sumsToOne = (total: number) => Math.abs(total - 1) <= ROUNDING;

/** A track's domains with their new names and weights, scaled to sum to exactly 1. */
export function reweigh(
  current: Domain[],
  typed: WeightsRequest['domains'],
): { domains: Domain[] } | { problems: ItemProblem[] } {
  const refuse = (message: string) => ({ problems: [{ field: 'domains', message }] });
  const byId = new Map(typed.map(domain => [domain.id, domain]));
  if (typed.length !== current.length || current.some(({ id }) => !byId.has(id)))
    return refuse('Give each domain of the track once');

  const { data, error } = typedDomains.safeParse({
    domains: current.map(({ id, track, code, name }) => ({ name, ...byId.get(id), track, code })),
  });
  if (!data) return { problems: problemsOf(error.issues) };
  const total = sumBy(data.domains, domain => domain.weight);
  if (!sumsToOne(total))
    return refuse(`The weights must add up to 100%, not ${round(total * 100, 2)}%`);
  const scale = Math.abs(total - 1) < FLOAT_DUST ? 1 : total;
  return { domains: data.domains.map(domain => ({ ...domain, weight: domain.weight / scale })) };
}
