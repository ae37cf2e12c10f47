import { range } from 'es-toolkit';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { zonesAround } from './zonesOfOurTime.mts';

test('the browser’s zones agree with the server’s, under every name', () => {
  const { zones, links } = zonesAround(2027);
  const byName = new Map(zones.map(moment.tz.unpack).map(zone => [zone.name, zone]));
  const leaderOf = new Map(links.map(link => link.split('|').reverse()));
  const midMonths = range(12 * 25).map(month => Date.UTC(2022, month, 15));

  const differing = moment.tz.names().filter(name => {
    const { untils, offsets } = byName.get(leaderOf.get(name) ?? name);
    const full = moment.tz.zone(name);
    return midMonths.some(at => offsets[untils.findIndex(end => at < end)] !== full.utcOffset(at));
  });
  expect(differing).toEqual([]);
});
