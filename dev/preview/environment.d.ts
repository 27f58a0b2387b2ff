interface ImportMetaEnv {
  readonly VITE_SERVER_URL?: string;
  readonly VITE_INBOX_URL?: string;
}
