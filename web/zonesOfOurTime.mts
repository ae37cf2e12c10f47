import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';
import type { Plugin } from 'vite';

const YEARS_BACK = 5;
const YEARS_AHEAD = 20;

/** Every zone, with only the rules of the years around this one. */
export function zonesAround(year: number) {
  const zones = moment.tz.names().flatMap(name => moment.tz.zone(name) ?? []);
  const bundle = { version: moment.tz.dataVersion, zones, links: [], countries: [] };
  return moment.tz.filterLinkPack(bundle, year - YEARS_BACK, year + YEARS_AHEAD);
}

/** Moment's own data spans seven centuries, and a browser would parse its 770 kB at each open. */
export const zonesOfOurTime = (): Plugin => ({
  name: 'zones-of-our-time',
  load: {
    filter: { id: /moment-timezone\/data\/packed\/latest\.json$/ },
    handler: () => JSON.stringify(zonesAround(new Date().getFullYear())),
  },
});
