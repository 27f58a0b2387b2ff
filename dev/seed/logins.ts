export const SEED_PASSWORD = 'tapsake-dev';

export const SEED_LOGINS = {
  free: { email: 'free@example.com', displayName: 'Leo Martin', plan: 'free', description: 'Free' },
  pro: { email: 'pro@example.com', displayName: 'Maya Chen', plan: 'pro', description: 'Pro' },
  business: {
    email: 'business@example.com',
    displayName: 'Priya Nair',
    plan: 'business',
    description: 'Business, Owner',
  },
  admin: {
    email: 'admin@example.com',
    displayName: 'Carla Diaz',
    plan: 'free',
    description: 'Admin',
  },
  member: {
    email: 'member@example.com',
    displayName: 'Ben Okafor',
    plan: 'free',
    description: 'Member',
  },
  staff: {
    email: 'staff@example.com',
    displayName: 'Sam Rivera',
    plan: 'free',
    description: 'Support staff',
  },
} as const;

export type LoginName = keyof typeof SEED_LOGINS;
