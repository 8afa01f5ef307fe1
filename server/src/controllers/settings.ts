import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import type { Context } from '../app/context';
import { defineSettings } from '../config/settings';
import type { LineRules } from './line';

const network = z
  .union(
    [z.cidrv4(), z.cidrv6()],
    'List ranges such as 192.168.1.0/24, with commas between them',
  )
  .transform((range) => ipaddr.parseCIDR(range));

export const controllerSettings = defineSettings({
  CONTROLLER_NETWORKS: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .pipe(z.array(network))
    .default([]),
});

export const lineRules = (context: Context): LineRules => ({
  networks: controllerSettings(context).CONTROLLER_NETWORKS,
});
