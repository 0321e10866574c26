/** Finds lengths in a guide's text that the reader could not convert to the user's units. */
import { removeMeasurementTokens } from '../../src/domain/guides/measurementTokens';

const MALFORMED_TOKEN_PATTERN = /\{[^}\n]*\}?/;
const LITERAL_LENGTH_PATTERN =
  /\d[\d.,]*\s?(?:mm|cm|m|km|(?:milli|centi|kilo)?met(?:re|er)s?|inch(?:es)?|ft|feet|yd|yards?|miles?)\b/;
const UNCONVERTED_LENGTH_PATTERN = new RegExp(
  `${MALFORMED_TOKEN_PATTERN.source}|${LITERAL_LENGTH_PATTERN.source}`,
  'g',
);

/** Returns one message for each problem. */
export function checkMeasurements(texts: readonly string[]): string[] {
  const lengths =
    removeMeasurementTokens(texts.join('\n')).match(
      UNCONVERTED_LENGTH_PATTERN,
    ) ?? [];
  return lengths.map(
    length =>
      `length "${length}" must be a token in mm, cm, m or km, such as {50 mm} or {2-3 m}`,
  );
}
