import { zInputLimits } from './generated/zod.gen';

/** The server's input limits, which its OpenAPI file declares as defaults. */
export const LIMITS = zInputLimits.parse({});
