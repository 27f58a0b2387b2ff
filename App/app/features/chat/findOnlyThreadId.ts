export function findOnlyThreadId(threads: { id: string }[] | undefined): string | undefined {
  return threads?.length === 1 ? threads[0]?.id : undefined;
}
