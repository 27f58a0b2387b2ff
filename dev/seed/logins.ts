export const SEED_PASSWORD = 'tapsake-dev';

export const SEED_LOGINS = {
  pro: {
    email: 'pro@example.com',
    displayName: 'Maya Chen',
    plan: 'pro',
    description: 'Pro, with a lost backpack',
  },
  free: {
    email: 'free@example.com',
    displayName: 'Leo Martin',
    plan: 'free',
    description: 'Free, borrowing Maya’s camera',
  },
  business: {
    email: 'business@example.com',
    displayName: 'Priya Nair',
    plan: 'business',
    description: 'Business, organization Owner',
  },
  admin: {
    email: 'admin@example.com',
    displayName: 'Carla Diaz',
    plan: 'free',
    description: 'Admin, with an audit to finish',
  },
  member: {
    email: 'member@example.com',
    displayName: 'Ben Okafor',
    plan: 'free',
    description: 'Member, holding the drill',
  },
  staff: {
    email: 'staff@example.com',
    displayName: 'Sam Rivera',
    plan: 'free',
    description: 'Support and moderation staff',
  },
} as const;

export type LoginName = keyof typeof SEED_LOGINS;
