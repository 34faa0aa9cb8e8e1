import { ACCOUNT_SAMPLES } from './account-samples';
import { BOOKING_SAMPLES } from './booking-samples';
import { SETUP_SAMPLES } from './setup-samples';

export { PORTAL_SAMPLES } from './portal-samples';

export const OPERATION_SAMPLES = [...BOOKING_SAMPLES, ...SETUP_SAMPLES, ...ACCOUNT_SAMPLES];
