import { getErrorMessage } from '@app/api/ApiError';
import { NoticeCard } from '@app/components/NoticeCard';

export function PreviewErrorCard({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <NoticeCard tone="danger" title="Couldn’t read the file" message={getErrorMessage(error)} />
  );
}
