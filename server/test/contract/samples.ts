import { DAY, HOUR, shift } from '@learning/core/rules/time';
import * as z from 'zod';
import { START } from '../support/company';

const TABLE_OF_WORD = { approvals: 'enrollments', items: 'sessions' };

/** Finds an id that suits a path segment or field name, such as `courses` or `courseId`. */
export async function realIds({ database }, fallback, chosen) {
  const { rows } = await database.executeSql(`
    select table_name::text as name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`);
  const ids = new Map();
  for (const { name } of rows.filter(table => table.name !== 'users')) {
    const first = await database.executeSql(`select id from "${name}" limit 1`);
    ids.set(name, first.rows[0]?.id);
  }
  Object.entries(chosen).forEach(([name, id]) => ids.set(name, id));
  return word =>
    ids.get(TABLE_OF_WORD[word] ?? word.replace(/Ids?$/, 's').replaceAll('-', '_')) ?? fallback;
}

function sampleText({ format, minLength = 0 }, name, idFor) {
  const later = shift(START, 3 * DAY + (/^(end|to)/.test(name) ? HOUR : 0));
  const byFormat = {
    uuid: idFor(name),
    'date-time': later,
    date: later.slice(0, 10),
    email: 'sample@example.com',
  };
  return byFormat[format] ?? (name === 'timeZone' ? 'UTC' : 'Sample'.padEnd(minLength, 's'));
}

function sample(shape, name, options) {
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) {
    return sample(choices[0], name, options);
  }
  if (shape.enum || 'const' in shape) {
    return shape.enum?.[0] ?? shape.const;
  }
  switch ([shape.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(shape.properties ?? {})
          .filter(([key]) => options.everyField || shape.required?.includes(key))
          .map(([key, field]) => [key, sample(field, key, options)]),
      );
    case 'array':
      return Array.from({ length: shape.minItems || 1 }, () =>
        sample(shape.items ?? {}, name, options),
      );
    case 'integer':
    case 'number':
      return Math.max(shape.minimum ?? 0, Math.min(shape.maximum ?? 1, 1));
    case 'boolean':
      return true;
    default:
      return sampleText(shape, name, options.idFor);
  }
}

/** Plausible input for `schema`: its required fields, or all of them with `everyField`. */
export const sampleOf = (schema, options) =>
  schema && sample(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', options);
