/** Every item of a list, fetched two at a time. */
export async function readInPairs(person, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await person.get(
      `${path}${path.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function noticesOf({ services }, person, kind) {
  const { rows } = await services.database.executeSql(
    'select title, body, link from notifications where user_id = $1 and kind = $2 order by seq',
    [person.id, kind],
  );
  return rows;
}
