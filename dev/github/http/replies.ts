export const restError = (
  status: number,
  message: string,
  headers?: Record<string, string>,
) =>
  Response.json(
    {
      message,
      documentation_url: 'https://docs.github.com/rest',
      status: String(status),
    },
    {status, headers},
  );

export const notFound = () => restError(404, 'Not Found');

export const secondaryLimit = (retryAfter?: number) =>
  restError(
    403,
    'You have exceeded a secondary rate limit. Please wait a few minutes before you try again.',
    retryAfter === undefined ? {} : {'retry-after': String(retryAfter)},
  );

const errorPage = (status: number, title: string) =>
  new Response(
    `<html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
    {status, headers: {'content-type': 'text/html'}},
  );

export const badGateway = () => errorPage(502, '502 Bad Gateway');

export const proxyRefusal = () => errorPage(403, 'Blocked by network policy');
