import { addWeeks } from 'date-fns/addWeeks';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { futureTimestampSchema } from '../../../hooks/editor/dateSchemas';
import type { GiveawayInput, GiveawayOutput } from '../../../services/api/generated';
import { zGiveawayInput } from '../../../services/api/generated/zod.gen';
import { LIMITS } from '../../../services/api/limits';
import { buildImageFieldValue, getImageKey, imageFieldSchema } from '../../../utils/imageField';
import { createTextSchema } from '../../../utils/textLength';

const { rules: rulesSchema, winnerCount: winnerCountSchema } = zGiveawayInput.shape;

// The server declares them as the field's default.
const DEFAULT_RULES = rulesSchema.parse(undefined);

export const giveawayFormSchema = z.object({
  image: imageFieldSchema,
  title: createTextSchema(LIMITS.titleLength, 'Write a title'),
  artistId: z.string(),
  prize: createTextSchema(LIMITS.noteLength, 'Describe the prize'),
  winnerCount: z
    .string()
    .refine(
      text => winnerCountSchema.safeParse(Number(text)).success,
      `Enter a number from 1 to ${winnerCountSchema.maxValue}`,
    ),
  endsAt: z.string(),
  rules: createTextSchema(LIMITS.rulesLength, 'A giveaway needs rules'),
});

export const draftGiveawayFormSchema = giveawayFormSchema.extend({
  endsAt: futureTimestampSchema,
});

export type GiveawayFormValues = z.infer<typeof giveawayFormSchema>;

export function getGiveawayFormValues(giveaway?: GiveawayOutput): GiveawayFormValues {
  return {
    image: buildImageFieldValue(giveaway?.imageUrl),
    title: giveaway?.title ?? '',
    artistId: giveaway?.artistId ?? '',
    prize: giveaway?.prize ?? '',
    winnerCount: String(giveaway?.winnerCount ?? 1),
    endsAt: giveaway?.endsAt ?? startOfHour(addWeeks(new Date(), 1)).toISOString(),
    rules: giveaway?.rules ?? DEFAULT_RULES,
  };
}

export function buildGiveawayInput(values: GiveawayFormValues): GiveawayInput {
  const { image, artistId, winnerCount, ...fields } = values;
  return {
    ...fields,
    // An omitted key keeps the stored image.
    imageKey: getImageKey(image),
    artistId: artistId || null,
    winnerCount: Number(winnerCount),
  };
}
