import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored only in this form. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
