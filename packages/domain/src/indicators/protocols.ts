import { AVERY_SMA } from './avery-weigh-tronix';
import { CARDINAL_SB200, CARDINAL_SB400 } from './cardinal';
import { Framer, type FrameFormat, type FrameReader } from './framer';
import { TOLEDO_CONTINUOUS, TOLEDO_CONTINUOUS_CHECKSUM } from './mettler-toledo';
import { RICE_LAKE_STREAM } from './rice-lake';

export const INDICATOR_PROTOCOLS = [
  'toledo-continuous',
  'toledo-continuous-checksum',
  'rice-lake-stream',
  'cardinal-sb400',
  'cardinal-sb200',
  'avery-sma',
] as const;

export type IndicatorProtocol = (typeof INDICATOR_PROTOCOLS)[number];

const FORMATS: Record<IndicatorProtocol, FrameFormat> = {
  'toledo-continuous': TOLEDO_CONTINUOUS,
  'toledo-continuous-checksum': TOLEDO_CONTINUOUS_CHECKSUM,
  'rice-lake-stream': RICE_LAKE_STREAM,
  'cardinal-sb400': CARDINAL_SB400,
  'cardinal-sb200': CARDINAL_SB200,
  'avery-sma': AVERY_SMA,
};

/** Make one per connection, so that half a frame from the last one never joins the first of the next. */
export function createFrameReader(protocol: IndicatorProtocol): FrameReader {
  return new Framer(FORMATS[protocol]);
}
