import { CommonActions, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { type ImportInput, uploadImport } from '../api';

const STEP_ROUTE_NAMES = ['CsvImport', 'CsvColumns', 'CsvPreview'];

function removeImportSteps(state: NavigationState) {
  const routes = state.routes.filter((route) => !STEP_ROUTE_NAMES.includes(route.name));
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Runs the import, then replaces the screens that led to it with its result. */
export function useImportMutation(orgId: string) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  const mutation = useApiMutation({
    mutationFn: (input: ImportInput) =>
      uploadImport(api, orgId, { ...input, dryRun: false, onProgress: setUploadedFraction }),
    onMutate: () => setUploadedFraction(0),
    onSuccess: (report) => {
      if (!navigation.isFocused()) {
        showToast({ tone: 'success', title: 'Import finished' });
        return;
      }
      navigation.navigate('CsvResult', { orgId, report });
      navigation.dispatch(removeImportSteps);
    },
  });
  return { ...mutation, uploadedFraction };
}
