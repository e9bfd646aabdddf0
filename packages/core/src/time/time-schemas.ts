import { type } from 'arktype';
import { isLocalDate } from './local-date.ts';
import { isTimeZone } from './time-zone.ts';

const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const localDateSchema = type.string.narrow(
  (text, context) => isLocalDate(text) || context.mustBe('a date in the form YYYY-MM-DD'),
);

export const localTimeSchema = type.string.narrow(
  (text, context) => LOCAL_TIME_PATTERN.test(text) || context.mustBe('a time in the form HH:mm'),
);

export const instantSchema = type.string.narrow(
  (text, context) =>
    (INSTANT_PATTERN.test(text) && isLocalDate(text.slice(0, 10))) ||
    context.mustBe('an instant in the form YYYY-MM-DDTHH:mm:ss.sssZ'),
);

export const timeZoneSchema = type.string.narrow(
  (text, context) => isTimeZone(text) || context.mustBe('an IANA time zone name'),
);
