import * as z from 'zod';
import {
  parameterKey,
  recordId,
  requiredText,
  wholeNumberBetween,
} from '../records/fields';

const ADDRESS_HELP = 'Enter an address such as 192.168.1.20:8123';

const address = requiredText('the address', 200)
  .transform((typed) => (typed.includes('://') ? typed : `http://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: ADDRESS_HELP }))
  .refine(
    (url) => !/[@?#]/.test(url),
    'Leave out any password, ? or # from the address',
  );

/** Where a controller is and what lets us in. It is sent, never received. */
export const accessSchema = z.discriminatedUnion(
  'provider',
  [
    z.object({
      provider: z.literal('reef-pi'),
      address,
      user: requiredText('the user name', 100),
      password: z
        .string('Enter the password')
        .min(1, 'Enter the password')
        .max(200, 'Use at most 200 characters'),
    }),
    z.object({
      provider: z.literal('home-assistant'),
      address,
      token: requiredText('the access token', 2000).regex(
        /^[!-~]*$/,
        'Paste the token alone, with no spaces',
      ),
    }),
    z.object({
      provider: z.literal('demo'),
      /** Makes every refresh answer that the sign-in has expired. */
      expired: z.boolean().default(false),
    }),
  ],
  'Choose the kind of controller',
);

export type Access = z.output<typeof accessSchema>;

export type ProviderKey = Access['provider'];

export const sensorSchema = z.object({
  /** Stays the same when the sensor is renamed. */
  id: z.string(),
  name: z.string(),
  /** As the controller spells it; empty when it gives none. */
  unit: z.string(),
});

export type Sensor = z.output<typeof sensorSchema>;

export const feedSchema = z.object({
  paramKey: parameterKey,
  sensorId: z.string().min(1).max(255),
  sensorName: z.string().max(255),
  /** One of the parameter's units, for a sensor that doesn't name its own. */
  unit: z.string().max(32),
});

/** One sensor, read as one parameter. */
export type Feed = z.output<typeof feedSchema>;

export const MOST_FEEDS = 20;

export const linkChoicesSchema = z.object({
  name: requiredText('a name', 60),
  intervalMinutes: wholeNumberBetween(15, 1440),
  feeds: z
    .array(feedSchema)
    .min(1, 'Choose a sensor for at least one parameter')
    .max(MOST_FEEDS, `Choose at most ${MOST_FEEDS} sensors`)
    .refine(
      (feeds) => new Set(feeds.map((f) => f.paramKey)).size === feeds.length,
      'Choose one sensor for each parameter',
    ),
});

export type LinkChoices = z.output<typeof linkChoicesSchema>;

export const newLinkSchema = linkChoicesSchema.extend({
  tankId: recordId,
  access: accessSchema,
});

export type NewLink = z.output<typeof newLinkSchema>;

export const linkEditSchema = linkChoicesSchema.extend({
  replaceReadings: z
    .array(parameterKey)
    .max(MOST_FEEDS)
    .optional()
    .describe(
      'Parameters whose last sensor was the wrong one. Its readings are deleted, and that time is read again',
    ),
});

export type LinkEdit = z.output<typeof linkEditSchema>;

/** An address comes only with its credentials, so old ones never go to it. */
export const linkChangeSchema = linkEditSchema
  .extend({ access: accessSchema })
  .partial();

export type LinkChange = z.output<typeof linkChangeSchema>;

export const linkStatus = z.enum(['connected', 'error', 'expired']);

export const refreshResultSchema = z.object({
  added: z.int(),
  /** Values that a working probe in a tank can't give. */
  skipped: z.int(),
  status: linkStatus,
  problem: z.string().optional(),
});

export type RefreshResult = z.output<typeof refreshResultSchema>;
