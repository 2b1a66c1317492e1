import { parseTimeOfDay } from './parse-time-of-day';
import { createParsedTextSchema } from './primitives';

export const timeOfDaySchema = createParsedTextSchema(parseTimeOfDay, 'invalid_time');
