export const DEMO_LOGIN = { email: 'demo@example.com', password: 'embellie', displayName: 'Demo' };

export const MODERATOR_LOGIN = {
  email: 'moderator@example.com',
  password: DEMO_LOGIN.password,
  displayName: 'Demo moderator',
};
