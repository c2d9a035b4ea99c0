import { z } from 'zod';
import { localValue } from '../database/localValues';

/**
 * Where the next pull continues. An account has one from the moment its whole logbook has reached
 * this phone.
 */
export const pullCursor = localValue('pullCursor', z.string());
