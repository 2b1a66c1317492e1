import { offerEndpoints, type Offer } from '@onhand/core/contract/offer';
import { EVENING_HOURS } from '@onhand/core/contract/period';
import type { Locale } from '@onhand/core/locale';
import { createQueryNumberSchema } from '@onhand/core/validation/query';
import { timeOfDaySchema } from '@onhand/core/validation/time-of-day';
import dayjs from 'dayjs';
import * as z from 'zod';

import { DATE_TEMPLATE } from '@/lib/dates';
import { formatAmountInput } from '@/lib/i18n/format';

/** The fields of `POST /offers`, with local hours in place of instants. */
export const offerFormSchema = offerEndpoints.createOffer.body
  .omit({ client_id: true, starts_at: true, ends_at: true })
  .extend({ date: z.iso.date(), start_time: timeOfDaySchema, end_time: timeOfDaySchema });

export const localPeriodSchema = offerFormSchema.pick({
  city_id: true,
  date: true,
  start_time: true,
  end_time: true,
});

export interface OfferValues extends Pick<
  Offer,
  'date' | 'start_time' | 'end_time' | 'address' | 'note' | 'places'
> {
  candidate_ids: string[];
  activity_id: number | undefined;
  city_id: number | undefined;
  hourly_rate: string;
}

function dropIfInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const { shape } = offerFormSchema;
const idListSchema = z.string().transform((text) => [...new Set(text.split(','))]);

/** The route parameters, which any link can set. */
export const offerParamsSchema = z.object({
  to: dropIfInvalid(idListSchema.pipe(shape.candidate_ids)),
  activity_id: dropIfInvalid(createQueryNumberSchema(shape.activity_id)),
  city_id: dropIfInvalid(createQueryNumberSchema(shape.city_id)),
  places: dropIfInvalid(createQueryNumberSchema(shape.places)),
  date: dropIfInvalid(shape.date),
  start_time: dropIfInvalid(shape.start_time),
  end_time: dropIfInvalid(shape.end_time),
  repeat: dropIfInvalid(offerEndpoints.getOffer.params.shape.id),
});
export type OfferParams = z.output<typeof offerParamsSchema>;

/** Today, or tomorrow once `startTime` has passed. */
function getNextDate(startTime: string): string {
  const now = dayjs();
  return now.add(now.format('HH:mm') > startTime ? 1 : 0, 'day').format(DATE_TEMPLATE);
}

/** `template` is the offer to repeat, or else the latest one. It fills what `params` leave open. */
export function getDefaultValues(
  params: OfferParams,
  template: Offer | null,
  locale: Locale,
): OfferValues {
  const repeatedOffer = params.repeat ? template : null;
  const defaultHours = repeatedOffer ?? EVENING_HOURS;
  const start_time = params.start_time ?? defaultHours.start_time;
  const city_id = params.city_id ?? template?.city_id;
  return {
    candidate_ids: params.to ?? [],
    activity_id: params.activity_id ?? template?.activity_id,
    city_id,
    date: params.date ?? getNextDate(start_time),
    start_time,
    end_time: params.end_time ?? defaultHours.end_time,
    hourly_rate: formatAmountInput(template?.hourly_rate, locale),
    address: template && template.city_id === city_id ? template.address : '',
    note: repeatedOffer?.note ?? '',
    places: params.places ?? repeatedOffer?.places ?? 1,
  };
}
