import * as z from 'zod';
import { ENROLLMENT_STATUSES } from '../rules/enrollment';
import { CERTIFICATE_TEMPLATES } from './certificates';
import { enrollmentView } from './enrollmentView';
import { flag, id, instant, requiredText, searchQuery, text, wholeNumber } from './fields';
import { moduleView } from './modules';
import { route } from './route';
import { idView, instantView, pageView } from './views';

export const COURSE_ICONS = [
  'book',
  'headset',
  'voice',
  'chart',
  'shield',
  'mail',
  'people',
  'safety',
  'tools',
  'money',
  'computer',
  'idea',
] as const;
export type CourseIcon = (typeof COURSE_ICONS)[number];

export const courseView = z.object({
  id: idView,
  title: z.string(),
  description: z.string(),
  icon: z.enum(COURSE_ICONS),
  kpiTags: z.array(z.string()),
  targetRoles: z.array(z.string()),
  durationMin: z.number(),
  requiresApproval: z.boolean(),
  passMark: z.number(),
  published: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  certificateTemplate: z.string(),
  nominationOpensAt: instantView.nullable(),
  nominationClosesAt: instantView.nullable(),
  prerequisiteIds: z.array(idView),
  version: z.number(),
});
export type Course = z.output<typeof courseView>;

export const catalogItemView = courseView.extend({
  /** That of the caller's latest enrollment. */
  myStatus: z.enum(ENROLLMENT_STATUSES).nullable(),
});
export type CatalogItem = z.output<typeof catalogItemView>;

export const courseDetailView = courseView.extend({
  /** `positionSec` is where the caller stopped a video. */
  modules: z.array(moduleView.extend({ positionSec: z.number() })),
  prerequisites: z.array(z.object({ id: idView, title: z.string() })),
  assessment: z
    .object({
      id: idView,
      questionCount: z.number(),
      timeLimitMin: z.number().nullable(),
      maxAttempts: z.number(),
    })
    .nullable(),
  /** The rest is the caller's own. */
  enrollment: enrollmentView.nullable(),
  certificateId: idView.nullable(),
  lastModuleId: idView.nullable(),
});
export type CourseDetail = z.output<typeof courseDetailView>;

const labels = z
  .array(requiredText(80, 'Enter a name.'), 'Give a list.')
  .max(50, 'Choose at most 50.');

export const courseInput = z
  .object({
    description: text(5000),
    icon: z.enum(COURSE_ICONS, 'Choose an icon.'),
    kpiTags: labels,
    targetRoles: labels,
    durationMin: wholeNumber(0, 60_000),
    requiresApproval: z.boolean(),
    passMark: wholeNumber(0, 100),
    published: z.boolean(),
    /** One of `CERTIFICATE_TEMPLATES`. Any other name prints as the first of them. */
    certificateTemplate: text(200).meta({ examples: [...CERTIFICATE_TEMPLATES] }),
    nominationOpensAt: instant.nullable(),
    nominationClosesAt: instant.nullable(),
    prerequisiteIds: z.array(id).max(20, 'Choose at most 20.'),
  })
  .partial()
  .extend({ title: requiredText(200, 'Give the course a title.') });
export type CourseInput = z.output<typeof courseInput>;

export const courseChanges = courseInput.partial().extend({
  /** The version that the editor saw. If someone has saved since, the change is refused. */
  version: z.int().optional(),
});
export type CourseChanges = z.output<typeof courseChanges>;

export const catalogQuery = searchQuery.extend({
  role: text(80).optional(),
  kpi: text(80).optional(),
  /** Only admins are ever sent drafts. */
  published: flag.optional(),
});
export type CatalogQuery = z.output<typeof catalogQuery>;

export const courseRoutes = {
  list: route({
    method: 'GET',
    path: '/courses',
    summary: "Search titles, descriptions and tags. Courses for the caller's job role come first.",
    access: 'member',
    query: catalogQuery,
    response: pageView(catalogItemView).extend({ total: z.number() }),
  }),
  get: route({
    method: 'GET',
    path: '/courses/:id',
    summary: "A course, its modules and the caller's place in it",
    access: 'member',
    response: courseDetailView,
  }),
  create: route({
    method: 'POST',
    path: '/courses',
    summary: 'Start a draft',
    access: 'admin',
    body: courseInput,
    response: courseView,
  }),
  update: route({
    method: 'PATCH',
    path: '/courses/:id',
    summary: 'Change, publish or unpublish a course',
    access: 'admin',
    body: courseChanges,
    response: courseView,
  }),
  duplicate: route({
    method: 'POST',
    path: '/courses/:id/duplicate',
    summary: 'Copy a course, with its modules, assessment and workflow, as a draft',
    access: 'admin',
    response: courseView,
  }),
};
