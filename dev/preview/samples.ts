import { Asset } from 'expo-asset';

import type { Reading } from '../in-memory-api/builders';
import { READINGS } from '../in-memory-api/readings';
import meter from './samples/meter.jpg';
import noSign from './samples/no-sign.jpg';
import stackedSigns from './samples/stacked-signs.jpg';
import streetCleaning from './samples/street-cleaning.jpg';
import twoHourLimit from './samples/two-hour-limit.jpg';
import twoSides from './samples/two-sides.jpg';

export interface Sample {
  name: string;
  uri: string;
  /** For the in-memory API. The server reads the pixels. */
  reading: Reading;
}

function buildSample(name: string, assetModule: number, reading: Reading): Sample {
  return { name, uri: Asset.fromModule(assetModule).uri, reading };
}

export const SAMPLES = [
  buildSample('Two-hour limit', twoHourLimit, READINGS.twoHourLimit),
  buildSample('Stacked signs', stackedSigns, READINGS.stackedSigns),
  buildSample('Two sides', twoSides, READINGS.twoSides),
  buildSample('Meter', meter, READINGS.meter),
  buildSample('Street cleaning', streetCleaning, READINGS.streetCleaning),
  buildSample('No sign', noSign, READINGS.noSign),
] as const;
