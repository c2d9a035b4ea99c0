import { MOCK_EXAM_ID } from '../model/examRoute';
import type { Language } from '../model/fields';
import type { Trip } from '../model/trip';
import { vocabulary } from '../vocabulary';

/** A practice keeps its own copy of the name, since its route may be renamed or removed. */
export function practiceName(
  { examRouteId, examRouteName }: Pick<Trip, 'examRouteId' | 'examRouteName'>,
  language: Language,
): string {
  const words = vocabulary[language];
  return examRouteId === MOCK_EXAM_ID ? words.mockExam : examRouteName || words.source.practice;
}
