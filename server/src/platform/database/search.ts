import { searchWords } from '@learning/core/rules/search';

/**
 * Patterns for `search_text like all($1::text[])`, where the column holds `fold`ed text. An empty
 * query gives none, which matches every row.
 */
export const likePatterns = (query = ''): string[] =>
  searchWords(query).map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
