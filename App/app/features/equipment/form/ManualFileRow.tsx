import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '@tapsake/data/limits';

import { getErrorMessage } from '@app/api/ApiError';
import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ProgressMeter } from '@app/components/ProgressMeter';
import { RemovableRow } from '@app/components/RemovableRow';
import { spacing } from '@app/theme/metrics';
import { joinDetails } from '@app/utils/formatText';

import type { ManualUpload } from './useSaveRecordMutation';

interface Props {
  file: { name: string; byteCount: number };
  isSaved: boolean;
  upload?: ManualUpload;
  onRemove: () => void;
}

export function ManualFileRow({ file, isSaved, upload, onRemove }: Props) {
  function renderDetail() {
    const size = formatByteCount(file.byteCount);
    if (!upload) return joinDetails(size, !isSaved && 'Uploads when you save');
    if (!upload.error) return `Uploading, ${Math.round(upload.fraction * 100)}% of ${size}`;
    return (
      <AppText variant="detail" color="error">
        Not uploaded. {getErrorMessage(upload.error)}
      </AppText>
    );
  }

  return (
    <View>
      <RemovableRow label={`Remove ${file.name}`} onRemove={onRemove}>
        <ListRow
          title={file.name}
          detail={renderDetail()}
          isDetailExpanded
          leading={<IconTile icon="file-document" color="red" />}
        />
      </RemovableRow>
      {upload && !upload.error && (
        <View style={styles.progress}>
          <ProgressMeter label={`Uploading ${file.name}`} fraction={upload.fraction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
