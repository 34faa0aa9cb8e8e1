import { setGlobalOptions } from 'firebase-functions/v2/options';
import { FUNCTIONS_REGION } from '@chairday/domain';

setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 50 });
