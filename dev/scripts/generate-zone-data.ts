// Cuts moment-timezone's data to the years that the product accepts. Run it after each update of that package.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { ROOT_DIRECTORY } from '../paths';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'domain/src/time/zone-data.json');

/** One year beyond `dateSchema` on each side, for date arithmetic near its limits. */
const [FIRST_YEAR, LAST_YEAR] = [1999, 2100];

const bundle = {
  version: moment.tz.dataVersion,
  zones: moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []),
  links: [],
  countries: moment.tz.countries().map((name) => ({ name, zones: moment.tz.zonesForCountry(name) })),
};

writeFileSync(OUTPUT_PATH, JSON.stringify(moment.tz.filterLinkPack(bundle, FIRST_YEAR, LAST_YEAR)));
