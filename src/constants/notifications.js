export const NOTIFICATION_KINDS = ['focus', 'event', 'task', 'habit', 'water', 'team'];

export const LOG_WATER_ACTION_ID = 'logWater';
