import { isFlagged } from '@tapsake/data/audits/lineRules';
import type { AuditLine } from '@tapsake/data/audits/schemas';

import { AppText } from '@app/components/AppText';
import { joinDetails } from '@app/utils/formatText';

/** The `detail` of a ListRow: `text`, and under it the line's flag. */
export function LineDetail({ line, text }: { line: AuditLine; text: string }) {
  if (!isFlagged(line)) return text;
  return (
    <>
      {text && `${text}\n`}
      <AppText variant="detail" tone="warning">
        {joinDetails('Flagged', line.note)}
      </AppText>
    </>
  );
}
