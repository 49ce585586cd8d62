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

export const badGateway = () =>
  new Response(
    '<html><head><title>502 Bad Gateway</title></head><body><h1>502 Bad Gateway</h1></body></html>',
    {status: 502, headers: {'content-type': 'text/html'}},
  );
