/** Grouped by what an event's `refId` is. */
export const ACTIVITY_TYPES = [
  // The person
  'registered',
  // A course
  'nominated',
  'assigned',
  'approved',
  'rejected',
  'withdrew',
  'course_completed',
  'course_failed',
  'course_reviewed',
  // A module
  'module_completed',
  // An attempt
  'assessment_submitted',
  // A session
  'session_booked',
  'session_attended',
  // A forum question, survey, document, badge or reward
  'forum_asked',
  'forum_replied',
  'survey_answered',
  'document_shared',
  'badge_earned',
  'reward_redeemed',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];
