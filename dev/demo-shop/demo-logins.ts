export const DEMO_PASSWORD = 'northside-demo';
export const DEMO_OWNER_EMAIL = 'owner@northside.example';
export const DEMO_MANAGER_EMAIL = 'manager@northside.example';
