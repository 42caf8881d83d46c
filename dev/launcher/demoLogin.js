export const DEMO_LOGIN = { email: 'demo@example.com', password: 'embellie', displayName: 'Demo' };
