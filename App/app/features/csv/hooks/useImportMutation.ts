import { CommonActions, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useToast } from '@app/hooks/useToast';
import type { RouteParams } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { type ImportInput, uploadImport } from '../api';

/** Keeps a screen that a tag or a notification opened above the import. */
function replaceStepsWithResult(state: NavigationState, params: RouteParams['CsvResult']) {
  const routes = state.routes
    .filter(({ name }) => name !== 'CsvImport' && name !== 'CsvColumns')
    .map((route) =>
      route.name === 'CsvPreview'
        ? { key: `${route.key}-result`, name: 'CsvResult', params }
        : route,
    );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** `startImport` runs the import, then replaces the screens that led to it with its result. */
export function useImportMutation(orgId: string) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const { mutate, isPending, isSuccess } = useApiMutation({
    mutationFn: (input: ImportInput) =>
      uploadImport(api, orgId, { ...input, dryRun: false, onProgress: setUploadedFraction }),
    onSuccess() {
      if (!navigation.isFocused()) showToast({ tone: 'success', title: 'Import finished' });
    },
  });

  function startImport(input: ImportInput) {
    setUploadedFraction(0);
    mutate(input, {
      onSuccess: (report) =>
        navigation.dispatch((state) => replaceStepsWithResult(state, { orgId, report })),
    });
  }

  return { startImport, isImporting: isPending || isSuccess, uploadedFraction };
}
