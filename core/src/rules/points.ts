export const POINT_REASONS = [
  'module_completed',
  'course_completed',
  'assessment_passed',
  'perfect_score',
  'forum_answer',
  'survey_response',
] as const;
export type PointReason = (typeof POINT_REASONS)[number];

export const POINTS: Record<PointReason, number> = {
  module_completed: 5,
  course_completed: 50,
  assessment_passed: 20,
  perfect_score: 10,
  forum_answer: 2,
  survey_response: 5,
};
