import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useToast } from '@app/hooks/useToast';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }) {
  const showToast = useToast();
  const sendMutation = useApiMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast({ tone: 'success', title: 'New code sent' }),
  });
  return (
    <AppButton
      label="Send a new code"
      variant="text"
      isPending={sendMutation.isPending}
      onPress={sendMutation.mutate}
    />
  );
}
