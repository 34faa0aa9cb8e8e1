import type { RefusalReason } from '@chairday/domain';
import { account } from './account';
import { auth } from './auth';
import { booking } from './booking';
import { catalog } from './catalog';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { hours } from './hours';
import { media } from './media';
import { notifications } from './notifications';
import { portal } from './portal';
import { sales } from './sales';
import { schedule } from './schedule';
import { settings } from './settings';
import { stats } from './stats';
import { team } from './team';

const refusals = {
  ...auth.refusals,
  ...booking.refusals,
  ...catalog.refusals,
  ...common.refusals,
  ...customers.refusals,
  ...media.refusals,
  ...notifications.refusals,
  ...sales.refusals,
  ...team.refusals,
} satisfies Record<RefusalReason, string>;

export const fr = {
  account,
  auth,
  booking,
  catalog,
  common,
  customers,
  dashboard,
  hours,
  media,
  notifications,
  portal,
  sales,
  schedule,
  settings,
  stats,
  team,
  refusals,
};
