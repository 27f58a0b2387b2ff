import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';

import {
  INVITATION_LIFETIME_DAYS,
  type InvitationFields,
  invitationFieldsSchema,
} from '@tapsake/data/orgs/invitations';
import { type AssignableRole, canManageRole, ROLE_NAMES } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { FormField } from '@app/components/FormField';
import { FormLayout } from '@app/components/FormLayout';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { FormError } from '@app/features/auth/components/FormError';
import { RECIPIENT_EMAIL_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { LapsedPlanCard } from '../components/LapsedPlanCard';
import { OrgLoader } from '../components/OrgLoader';
import { ROLE_DESCRIPTIONS } from '../roleDescriptions';

const TITLE = 'Invite';
const ROLE_OPTIONS: AssignableRole[] = ['member', 'admin'];

function InvitationForm({ org }: { org: Org }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [invitationId] = useState(() => generateUuid());
  const { control, handleSubmit, formState, setError } = useForm<InvitationFields>({
    resolver: zodResolver(invitationFieldsSchema),
    defaultValues: { email: '', role: 'member' },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const inviteMutation = useApiMutation({
    mutationFn: (fields: InvitationFields) =>
      api.post(`/api/orgs/${org.id}/invitations`, { id: invitationId, ...fields }),
    onSuccess: () => showToast({ tone: 'success', title: 'Invitation sent' }),
    onError(error) {
      const name = hasErrorCode(error, 'ALREADY_MEMBER', 'ALREADY_INVITED') ? 'email' : 'root';
      setError(name, { message: getErrorMessage(error) });
    },
  });
  const sendInvitation = handleSubmit((fields) =>
    inviteMutation.mutate(fields, { onSuccess: () => navigation.goBack() }),
  );

  return (
    <FormLayout
      title={TITLE}
      saveLabel="Send"
      hasUnsavedChanges={formState.isDirty}
      isSaving={inviteMutation.isPending}
      onSave={() => void sendInvitation()}
    >
      <FormError message={formState.errors.root?.message} />
      <LapsedPlanCard org={org} />
      <ListSection
        footer={`They don’t need an account yet. The invitation is open for ${INVITATION_LIFETIME_DAYS} days.`}
      >
        <FormField
          control={control}
          name="email"
          autoFocus={!org.isPlanLapsed}
          {...RECIPIENT_EMAIL_FIELD_PROPS}
        />
      </ListSection>
      <ListSection label="Role">
        {ROLE_OPTIONS.filter((role) => canManageRole(org.role, role)).map((role) => (
          <ListRow
            key={role}
            title={ROLE_NAMES[role]}
            detail={ROLE_DESCRIPTIONS[role]}
            selection={{ role: 'radio', isSelected: role === roleField.value }}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </ListSection>
    </FormLayout>
  );
}

export function InvitationFormScreen({ route }: ScreenProps<'InvitationForm'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <InvitationForm org={org} />}
    </OrgLoader>
  );
}
