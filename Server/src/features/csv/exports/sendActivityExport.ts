import {
  type ActivityRecord,
  describeActivity,
  getActorName,
} from '@tapsake/data/activity/describeActivity';

import { sendCsv } from '../sendCsv.ts';
import type { ExportOptions } from './ExportOptions.ts';

interface ActivityExportRow extends ActivityRecord {
  at: string;
}

const ACTIVITY_EXPORT_SQL = `
  SELECT at, action, details, users.display_name AS "userName",
         targets.display_name AS "targetUserName"
  FROM activities
  LEFT JOIN users ON users.id = activities.user_id
  LEFT JOIN users AS targets ON targets.id = activities.target_user_id
  WHERE activities.org_id = $1
  ORDER BY at DESC, activities.id DESC`;

export function sendActivityExport(options: ExportOptions): Promise<void> {
  return sendCsv<ActivityExportRow>(options.pool, options.response, {
    fileName: options.fileName,
    sql: ACTIVITY_EXPORT_SQL,
    parameters: [options.orgId],
    columns: {
      Time: (activity) => options.formatTimestamp(activity.at),
      Person: getActorName,
      Action: describeActivity,
      Item: ({ details }) => details.itemName,
      Site: ({ details }) => details.siteName,
    },
  });
}
