import type { CalendarItem } from '@learning/core/contract/calendar';
import { type SQL, sql } from 'drizzle-orm';
import { isoText, preparedSql, type Statement } from '../../platform/database/statements';
import { effectiveDueAt } from '../assessments/dueDate';
import {
  bookedBy,
  crowdJson,
  firstOf,
  heldDuring,
  sessionsOf,
  sessionsOpenTo,
  takingPart,
} from '../sessions/audience';
import { countBookings } from '../sessions/findSessions';

/** One statement for each view of the calendar. Each answers a page, in the order of its cursor. */

export type ItemRow = Omit<CalendarItem, 'link'>;

const moment = (name: string): SQL => sql`${sql.placeholder(name)}::timestamptz`;
const userId = sql`${sql.placeholder('userId')}::uuid`;
const limit = sql`${sql.placeholder('limit')}::int`;
const NONE = sql`null::json`;

const afterCursor = (at: SQL, id: SQL): SQL =>
  sql`${at} >= ${moment('afterAt')} and (${at}, ${id}) > (${moment('afterAt')}, ${sql.placeholder('afterId')}::uuid)`;

const sessionInRange = sql`${heldDuring(moment('from'), moment('to'))}
  and ${afterCursor(sql`s.start_at`, sql`s.id`)}`;

const deadlineInRange = (at: SQL, id: SQL, from: string): SQL =>
  sql`${at} >= ${moment(from)} and ${at} < ${moment('to')} and ${afterCursor(at, id)}`;

/** Details are read only for the page's own sessions, each by its key. */
const sessionItems = (chosen: SQL, offer: SQL, people: SQL): SQL => sql`
  select item.* from (select * from (${chosen}) chosen order by start_at, id limit ${limit}) page,
  lateral (
    select s.id, 'session' as kind, s.title, s.start_at, s.end_at, s.course_id, s.type, s.time_zone,
      s.room_name,
      (select true from attendance where session_id = s.id and user_id = ${userId}) is true as attended,
      null::int as time_limit_min, null::int as question_count, ${offer} as offer, ${people} as people
    from sessions s where s.id = page.id limit 1) item`;

/**
 * What active learners still owe. Work that waits to be marked is not theirs to finish, and so is
 * never overdue.
 */
export const dueDates = (matching: SQL): SQL => sql`
  select enrollments.user_id, enrollments.course_id, enrollments.activated_at,
    coalesce(assessments.id, enrollments.course_id) as id,
    case when assessments.id is null then 'course' else 'assessment' end as kind,
    ${effectiveDueAt} as due_at, assessments.time_limit_min, assessments.question_count
  from enrollments left join assessments on assessments.course_id = enrollments.course_id
  where enrollments.latest and enrollments.status = 'active' and ${matching}
    and (select true from attempts
      where user_id = enrollments.user_id and course_id = assessments.course_id
        and status = 'pending_review' limit 1) is null`;

const dueItems = (matching: SQL, people: SQL): SQL => sql`
  select id, kind, (select title from courses where id = due.course_id), due_at, due_at, course_id,
    null, null, null, null, time_limit_min, question_count, null, ${people}
  from (${dueDates(
    sql`${matching} and ${deadlineInRange(effectiveDueAt, sql`coalesce(assessments.id, enrollments.course_id)`, 'dueFrom')}`,
  )}) due`;

const surveyItems = sql`
  select id, 'survey', title, closes_at, closes_at, null, null, null, null, null, null,
    jsonb_array_length(questions), null, null
  from surveys
  where ${deadlineInRange(sql`closes_at`, sql`id`, 'from')}
    and (select true from survey_responses where user_id = ${userId} and survey_id = surveys.id) is null`;

const page = (branches: SQL[], commonTables = sql``): Statement<ItemRow[]> =>
  preparedSql<ItemRow>(sql`
    ${commonTables}
    select id, kind, title, ${isoText(sql`start_at`)} as "startAt", ${isoText(sql`end_at`)} as "endAt",
      course_id as "courseId", type, time_zone as "timeZone", room_name as "roomName", attended,
      time_limit_min as "timeLimitMin", question_count as "questionCount", offer, people
    from (${sql.join(branches, sql` union all `)}) item
    order by start_at, id limit ${limit}`);

export const findMine = page([
  sessionItems(sessionsOf(userId, sessionInRange, limit), NONE, NONE),
  dueItems(sql`enrollments.user_id = ${userId}`, NONE),
  surveyItems,
]);

const myBooking = sql`(select status from bookings where session_id = s.id and user_id = ${userId})`;

export const findBookable = page([
  sessionItems(
    sessionsOpenTo(
      userId,
      sql`s.booking_required and ${sessionInRange} and s.end_at > ${moment('now')}
        and ${myBooking} is distinct from 'booked' and s.host_id is distinct from ${userId}`,
      limit,
    ),
    sql`json_build_object('seatsLeft', s.capacity - ${countBookings('booked')},
      'waitlisted', ${myBooking} is not null)`,
    NONE,
  ),
]);

const onlyId = sql`${sql.placeholder('onlyId')}::uuid`;
const inRangeAnd = (matching: SQL): SQL => firstOf(sql`${matching} and ${sessionInRange}`, limit);

/**
 * The team, and each way in which some of them have a session. People are grouped by course before
 * they meet sessions, so a large team costs about its size. `offset 0` keeps each look-up on its
 * index, where the planner, which cannot know the team's size, would read whole tables.
 */
const teamTables = sql`
  with recursive below as (
    select id, name, active from users where manager_id = ${userId} and ${onlyId} is null
    union
    select report.* from below,
      lateral (select id, name, active from users where manager_id = below.id offset 0) report
  ), team as (
    select id, name from below where active
    union all select id, name from users where id = ${onlyId}
  ), classes as (
    select e.course_id, array_agg(team.id) as ids, array_agg(team.name) as names
    from team,
      lateral (select course_id from enrollments e where user_id = team.id and ${takingPart} offset 0) e
    group by e.course_id
  ), going as materialized (
    select found.*, ids, names from classes,
      lateral (${inRangeAnd(sql`s.course_id = classes.course_id and not s.booking_required`)}) found
    union all
    select found.*, ids, names
    from (select array_agg(id) as ids, array_agg(name) as names from team having count(*) > 0) everyone,
      (${inRangeAnd(sql`s.course_id is null and not s.booking_required`)}) found
    union all
    select found.*, array[team.id], array[team.name] from team,
      lateral (${bookedBy(sql`team.id`, sessionInRange)}
        union all (${inRangeAnd(sql`s.host_id = team.id`)})) found
  )`;

export const findTeam = page(
  [
    sessionItems(
      sql`select distinct id, start_at from going`,
      NONE,
      sql`(select ${crowdJson(sql`name`)} from (
        select distinct person.* from going, unnest(ids, names) person(id, name)
        where going.id = s.id) person)`,
    ),
    sql`${dueItems(
      sql`enrollments.user_id = any(array(select id from team))`,
      crowdJson(sql`(select name from users where id = due.user_id)`),
    )} group by id, kind, course_id, due_at, time_limit_min, question_count`,
  ],
  teamTables,
);
