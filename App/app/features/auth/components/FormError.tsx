import { NoticeCard } from '@app/components/NoticeCard';

export function FormError({ message }: { message: string | undefined }) {
  return message !== undefined && <NoticeCard tone="danger" title={message} />;
}
