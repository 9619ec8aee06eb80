export { createSetupFlow as createClaimFlow } from './setup-flow.ts';
