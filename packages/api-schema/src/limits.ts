export const MAX_NAME_LENGTH = 40;
export const MAX_PLACE_NAME_LENGTH = 30;
export const MAX_DEVICE_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;

export const MAX_PLACES_PER_ACCOUNT = 200;
/** Counts pending and active shares. */
export const MAX_SHARES_PER_GATE = 1000;
export const MAX_GATES_PER_REFRESH = 500;
export const MAX_EVENTS_PER_UPLOAD = 500;
export const MAX_EVENT_BATCHES_PER_UPLOAD = 20;
export const MAX_BODY_BYTES = 512 * 1024;

export const EVENT_PAGE_SIZE = 50;
