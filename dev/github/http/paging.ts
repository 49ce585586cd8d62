import type {Context} from 'hono';

export function pageOf<Row>(c: Context, rows: Row[]) {
  const positive = (name: string) =>
    Math.max(0, parseInt(c.req.query(name) ?? '', 10));
  const size = Math.min(positive('per_page') || 30, 100);
  const page = positive('page') || 1;
  const last = Math.ceil(rows.length / size);
  const links = Object.entries({
    ...(page > 1 && {prev: page - 1, first: 1}),
    ...(page < last && {next: page + 1, last}),
  }).map(([relation, number]) => {
    const url = new URL(c.req.url);
    url.searchParams.set('page', String(number));
    return `<${url}>; rel="${relation}"`;
  });
  if (links.length > 0) {
    c.header('link', links.join(', '));
  }
  return rows.slice((page - 1) * size, page * size);
}
