import argon2 from 'argon2';

// Keyboards differ in whether they compose accents, so passwords are compared in NFKC.

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), {
    type: argon2.argon2id,
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  });
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return argon2.verify(passwordHash, password.normalize('NFKC'));
}
