import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Empty variables count as unset. The one-line error names each invalid variable, never its value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
  );
}

export function createIntegerSetting(min: number, max: number): z.ZodType<number> {
  return z.coerce
    .number({ error: `must be an integer from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a URL such as postgres://user:password@host:5432/database',
  }),
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535).default(3000),
  CORS_ORIGIN: z
    .string()
    .regex(/^(\*|https?:\/\/[^\s/]+)$/, 'must be * or an origin such as http://localhost:8081')
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;
