import type { ItemSummary } from '@tapsake/data/items/schemas';

import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/ServicesContext';
import { formatQuantity } from '@app/utils/formatCounts';

import { buildLabelSheetHtml } from './buildLabelSheetHtml';
import type { PaperSize } from './sheetLayouts';

interface Props {
  items: ItemSummary[];
  paperSize: PaperSize;
}

export function CreateLabelsButton({ items, paperSize }: Props) {
  const { files, serverUrl } = useServices();
  const navigation = useAppNavigation();
  const pdfMutation = useApiMutation({
    async mutationFn() {
      const html = await buildLabelSheetHtml(serverUrl, items, paperSize);
      return files.renderPdf({ html, fileName: 'Tapsake labels.pdf', paperSize });
    },
  });

  function createLabels() {
    // A callback of mutate does not run once the user has left the screen.
    pdfMutation.mutate(undefined, {
      onSuccess: (file) => navigation.navigate('PdfViewer', { file }),
    });
  }

  return (
    <AppButton
      label={
        items.length > 0
          ? `Create ${formatQuantity(items.length, 'label')}`
          : 'Choose items to print'
      }
      isDisabled={items.length === 0}
      isPending={pdfMutation.isPending}
      onPress={createLabels}
    />
  );
}
