import { type Instant, toInstant } from '@learning/core/rules/time';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toInstant,
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** The order in which rows were written, which their instants can tie on. */
export const sequence = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();
