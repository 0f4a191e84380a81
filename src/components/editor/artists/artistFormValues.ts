import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type {
  ArtistInput,
  EditorArtistMember,
  EditorArtistOutput,
} from '../../../services/api/generated';
import { zArtistInput } from '../../../services/api/generated/zod.gen';
import { LIMITS } from '../../../services/api/limits';
import { ARTIST_GRADIENT_PRESETS } from '../../../theme/artistGradients';
import { buildImageFieldValue, getImageKey, imageFieldSchema } from '../../../utils/imageField';
import { createTextSchema, getTextLength } from '../../../utils/textLength';

const ALIAS_SEPARATOR_PATTERN = /[,，、]/;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** The # is optional, because design tools copy a colour without it. */
export const colorSchema = z
  .string()
  .trim()
  .overwrite(text => (text.startsWith('#') ? text : `#${text}`))
  .refine(text => zArtistInput.shape.primaryColor.safeParse(text).success, 'Use six hex digits');
const optionalNameSchema = createTextSchema(LIMITS.nameLength).transform(name => name || null);
const aliasesSchema = z
  .string()
  .transform(text =>
    [...new Set(text.split(ALIAS_SEPARATOR_PATTERN).map(alias => alias.trim()))].filter(Boolean),
  )
  .refine(
    aliases => aliases.length <= LIMITS.artistAliasCount,
    `Keep it to ${LIMITS.artistAliasCount} names`,
  )
  .refine(
    aliases => aliases.every(alias => getTextLength(alias) <= LIMITS.nameLength),
    `Keep each name to ${LIMITS.nameLength} characters`,
  );

const memberSchema = z.object({
  id: z.string().nullable(),
  name: createTextSchema(LIMITS.nameLength, 'Enter the member’s stage name'),
  koreanName: optionalNameSchema,
  aliases: aliasesSchema,
  birthDate: z.string().nullable(),
  soloArtistId: z.string().transform(id => id || null),
});

export const artistFormSchema = z.object({
  name: createTextSchema(LIMITS.nameLength, 'Enter the artist’s name'),
  type: zArtistInput.shape.type,
  koreanName: createTextSchema(LIMITS.nameLength),
  aliases: aliasesSchema,
  fandomName: optionalNameSchema,
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  image: imageFieldSchema,
  musicCatalogId: z
    .string()
    // The URL of the artist's catalog page contains the id.
    .transform(text => UUID_PATTERN.exec(text)?.[0] ?? (text.trim() || null))
    .pipe(z.guid('Paste the 36-character ID, or a link that contains it').nullable()),
  debutDate: z.string().nullable(),
  birthDate: z.string().nullable(),
  members: z.array(memberSchema),
});

type ArtistFormValues = z.input<typeof artistFormSchema>;
type ArtistFormOutput = z.output<typeof artistFormSchema>;

export interface ArtistFormProps {
  form: UseFormReturn<ArtistFormValues, unknown, ArtistFormOutput>;
}

export function buildMemberValues(member?: EditorArtistMember): z.input<typeof memberSchema> {
  return {
    id: member?.id ?? null,
    name: member?.name ?? '',
    koreanName: member?.koreanName ?? '',
    aliases: member?.aliases.join(', ') ?? '',
    birthDate: member?.birthDate ?? null,
    soloArtistId: member?.soloArtistId ?? '',
  };
}

export function buildArtistValues(artist?: EditorArtistOutput): ArtistFormValues {
  const { primaryColor, secondaryColor } = artist ?? ARTIST_GRADIENT_PRESETS[0];
  return {
    name: artist?.name ?? '',
    type: artist?.type ?? 'group',
    koreanName: artist?.koreanName ?? '',
    aliases: artist?.aliases.join(', ') ?? '',
    fandomName: artist?.fandomName ?? '',
    primaryColor,
    secondaryColor,
    image: buildImageFieldValue(artist?.imageUrl),
    musicCatalogId: artist?.musicCatalogId ?? '',
    debutDate: artist?.debutDate ?? null,
    birthDate: artist?.birthDate ?? null,
    members: artist?.members.map(buildMemberValues) ?? [],
  };
}

export function buildArtistInput({ image, ...fields }: ArtistFormOutput): ArtistInput {
  return {
    ...fields,
    // An absent imageKey keeps the stored image, and null removes it.
    imageKey: getImageKey(image),
    members: fields.type === 'group' ? fields.members : [],
    birthDate: fields.type === 'solo' ? fields.birthDate : null,
  };
}
