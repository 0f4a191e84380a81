import { LIMITS } from '../../services/api/limits';
import { createTextSchema } from '../../utils/textLength';

export const groupNameSchema = createTextSchema(LIMITS.nameLength, 'Give the group a name');
