import { createTranslators } from '@logbook/core/translations';
import { vocabulary } from '@logbook/core/vocabulary';
import { progress } from './progress';
import { site } from './site';

export const translators = createTranslators({ site, progress, words: vocabulary });
