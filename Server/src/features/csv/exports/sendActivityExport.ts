import type { ActivityAction, ActivityDetails } from '@tapsake/data/activity/actions';
import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { sendCsv } from '../sendCsv.ts';
import type { ExportOptions } from './ExportOptions.ts';

interface ActivityExportRow {
  at: string;
  userName: string | null;
  action: ActivityAction;
  targetUserName: string | null;
  role: string | null;
  details: ActivityDetails;
}

const ACTIVITY_EXPORT_SQL = `
  SELECT at, users.display_name AS "userName", action, targets.display_name AS "targetUserName",
         initcap(details ->> 'role') AS role, details
  FROM activities
  LEFT JOIN users ON users.id = activities.user_id
  LEFT JOIN users AS targets ON targets.id = activities.target_user_id
  WHERE activities.org_id = $1
  ORDER BY at DESC, activities.id DESC`;

/** Turns `item.marked_lost` into "Item marked lost", a fixed value that a spreadsheet can filter. */
function formatAction(action: ActivityAction): string {
  const words = action.replace(/^org\./, 'organization.').replace(/[._]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function sendActivityExport(options: ExportOptions): Promise<void> {
  return sendCsv<ActivityExportRow>(options.pool, options.response, {
    fileName: options.fileName,
    sql: ACTIVITY_EXPORT_SQL,
    parameters: [options.orgId],
    columns: {
      Time: (activity) => options.formatTimestamp(activity.at),
      Person: (activity) => activity.userName ?? DELETED_USER_NAME,
      Action: (activity) => formatAction(activity.action),
      Item: ({ details }) => details.itemName,
      'Item count': ({ details }) => details.itemCount,
      Site: ({ details }) => details.siteName,
      Member: (activity) => activity.targetUserName ?? activity.details.email,
      Role: (activity) => activity.role,
      Organization: ({ details }) => details.orgName,
      Manual: ({ details }) => (details.isManual ? 'Yes' : null),
    },
  });
}
