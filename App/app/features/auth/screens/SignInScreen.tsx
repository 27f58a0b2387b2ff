// PLACEHOLDER
export function SignInScreen() {
  return null;
}
