import diamondPath from '@assets/examples/diamond-path.json';
import fern from '@assets/examples/fern.json';
import harborStrap from '@assets/examples/harbor-strap.json';
import littleHearts from '@assets/examples/little-hearts.json';
import riverPebbles from '@assets/examples/river-pebbles.json';
import runningKey from '@assets/examples/running-key.json';

import { chartJsonSchema, decodeChart, type NamedChart } from './chartJson';

const EXAMPLE_FILES = [diamondPath, riverPebbles, littleHearts, runningKey, harborStrap, fern];

/** Returns one chart of each weave type. */
export function getExampleCharts(): NamedChart[] {
  return EXAMPLE_FILES.map((file) => decodeChart(chartJsonSchema.parse(file.chart)));
}
