import * as v from 'valibot';
import {safeAddress} from '../src/api/address';
import {isLoopbackHost} from '../src/domain/address';
import {toFailure} from '../src/domain/failure';

const address = v.pipe(
  v.string(),
  v.rawTransform(({dataset, addIssue, NEVER}) => {
    try {
      return safeAddress(dataset.value);
    } catch (error) {
      addIssue({message: toFailure(error).message});
      return NEVER;
    }
  }),
);

const wholeNumber = (largest: number) =>
  v.message(
    v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(largest)),
    `must be a whole number up to ${largest}`,
  );

const ENVIRONMENT = {
  DATABASE_URL: v.pipe(
    v.string(),
    v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  ),
  LANEWAY_GITHUB_URL: v.optional(address, 'https://github.com'),
  LANEWAY_SERVICE_URL: address,
  LANEWAY_CLIENT_ID: v.string(),
  PHONE_CLIENT_SECRET: v.string(),
  SERVICE_CLIENT_ID: v.string(),
  SERVICE_CLIENT_SECRET: v.string(),
  ENCRYPTION_KEY: v.pipe(
    v.string(),
    v.regex(/^[\da-f]{64}$/i, 'must be 64 hex digits: openssl rand -hex 32'),
  ),
  SERVICE_HOST: v.optional(v.string(), '127.0.0.1'),
  SERVICE_PORT: v.optional(wholeNumber(65_535), '8787'),
  TRUSTED_PROXIES: v.optional(wholeNumber(10)),
  LOG_LEVEL: v.optional(
    v.picklist(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    ),
    'info',
  ),
};

const settingsSchema = v.pipe(
  v.object(ENVIRONMENT, 'is not set'),
  v.forward(
    v.check(
      settings => settings.SERVICE_CLIENT_ID !== settings.LANEWAY_CLIENT_ID,
      'must be a second OAuth app, or disconnecting would sign people out',
    ),
    ['SERVICE_CLIENT_ID'],
  ),
  // On loopback, clients come only through a proxy. Elsewhere they could forge its header.
  v.transform(settings => ({
    ...settings,
    TRUSTED_PROXIES:
      settings.TRUSTED_PROXIES ??
      (isLoopbackHost(settings.SERVICE_HOST) ? 1 : 0),
  })),
);

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Throws one error that names every setting at fault. A blank value is no value. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(settingsSchema, Object.fromEntries(given));
  if (!result.success) {
    const faults = result.issues.map(
      issue => `  ${v.getDotPath(issue)} ${issue.message}`,
    );
    throw new Error(
      ['Check these settings (see docs/service.md):', ...faults].join('\n'),
    );
  }
  return result.output;
}
