import { z } from 'zod';
import { L17 } from '../l17';
import type { Deadline, DeadlineKind } from '../model/deadline';
import { TEXT_LIMITS } from '../model/fields';
import type { Profile } from '../model/profile';
import { isFormDate, requiredText } from '../tripForm/fields';
import { dateOfAge, earliestExamDate } from './dates';
import { trainingsIn, type CurrentDeadline } from './derive';
import { reminderTimes } from './reminders';

export type DeadlineDraft = Omit<Deadline, 'updatedAt'>;
export type EditableDeadline = CurrentDeadline & { kind: DeadlineKind };

/** Each message about a date in these forms is one of these words, which the app translates. */
export type DateProblem =
  | 'required'
  | 'notADate'
  | 'notYet'
  | 'tooYoung'
  | 'beforeBirthday'
  | 'beforeCourse'
  | 'beforeEarlierTraining'
  | 'afterLaterTraining'
  | 'earlierTrainingOpen';

export interface DeadlineFormContext {
  profile: Pick<Profile, 'birthDate' | 'courseDate'>;
  deadlines: readonly CurrentDeadline[];
  today: string;
}

export const isEditable = (deadline: CurrentDeadline): deadline is EditableDeadline =>
  deadline.kind !== 'permitEnd';

export const newDeadline = (id: string): EditableDeadline => ({
  id,
  kind: 'custom',
  title: '',
  done: false,
  doneOn: null,
  dueAt: null,
  ownDueAt: null,
  calculatedDueAt: null,
  training: null,
});

/** `doneOn` is filled in even while it is open, as the suggestion for when it is marked done. */
export function deadlineAsText(deadline: EditableDeadline, today: string) {
  const { kind, title, done, doneOn, ownDueAt } = deadline;
  return {
    title,
    done,
    // The appointment of a training or exam that is done is spent, also once that is reopened.
    dueAt: done && kind !== 'custom' ? '' : (ownDueAt ?? ''),
    doneOn: doneOn ?? (ownDueAt !== null && ownDueAt < today ? ownDueAt : today),
  };
}
export type DeadlineFormValues = ReturnType<typeof deadlineAsText>;

export function deadlineFromText(
  { id, kind, calculatedDueAt }: EditableDeadline,
  { title, dueAt: typed, done, doneOn }: DeadlineFormValues,
): DeadlineDraft {
  // The birthday itself is no date of the learner's own, so it goes on following the profile.
  const isBirthday = kind === 'examEarliest' && typed === calculatedDueAt;
  const dueAt = typed === '' || isBirthday || (done && kind !== 'custom') ? null : typed;
  const remindAt = dueAt && !done ? reminderTimes(kind, dueAt).map(({ at }) => at) : [];
  return { id, kind, title, dueAt, remindAt, done, doneOn: done ? doneOn : null };
}

/** What is wrong with a day on which the deadline is to take place, or took place. */
function dayProblem(
  day: string,
  { kind, training }: EditableDeadline,
  { profile, deadlines }: DeadlineFormContext,
): DateProblem | undefined {
  if (day === '') return 'required';
  if (!isFormDate(day)) return 'notADate';
  if (kind === 'examEarliest' && day < earliestExamDate(profile.birthDate)) return 'beforeBirthday';
  if (!training) return;
  if (day < profile.courseDate) return 'beforeCourse';
  const trainings = trainingsIn(deadlines);
  const place = trainings.findIndex((each) => each.kind === kind);
  const [earlierDay, laterDay] = [trainings[place - 1]?.doneOn, trainings[place + 1]?.doneOn];
  if (earlierDay && day < earlierDay) return 'beforeEarlierTraining';
  if (laterDay && day > laterDay) return 'afterLaterTraining';
}

/** Turns the form of `deadline` into its record. */
export function deadlineFormSchema(deadline: EditableDeadline, context: DeadlineFormContext) {
  const custom = deadline.kind === 'custom';
  const doneProblem = (day: string): DateProblem | undefined => {
    if (deadline.training?.waitsFor && !deadline.done) return 'earlierTrainingOpen';
    return dayProblem(day, deadline, context) ?? (day > context.today ? 'notYet' : undefined);
  };
  return z
    .object({
      title: custom ? requiredText(TEXT_LIMITS.name) : z.string(),
      dueAt: z.string(),
      done: z.boolean(),
      doneOn: z.string(),
    })
    .superRefine(({ dueAt, done, doneOn }, issues) => {
      const problems = {
        dueAt: (custom || (!done && dueAt !== '')) && dayProblem(dueAt, deadline, context),
        doneOn: done && doneProblem(doneOn),
      };
      for (const [field, message] of Object.entries(problems))
        if (message) issues.addIssue({ code: 'custom', message, path: [field] });
    })
    .transform((values) => deadlineFromText(deadline, values));
}

/** The permit's date may be left empty. */
export function permitFormSchema({ profile, today }: Omit<DeadlineFormContext, 'deadlines'>) {
  const earliest = dateOfAge(profile.birthDate, L17.minAgeAtCourseMonths);
  const problem = (name: DateProblem) => ({ error: name, abort: true });
  return z.object({
    permitDate: z
      .string()
      .refine((day) => day === '' || isFormDate(day), problem('notADate'))
      .refine((day) => day <= today, problem('notYet'))
      .refine((day) => day === '' || day >= earliest, problem('tooYoung'))
      .transform((day) => day || null),
  });
}
