import { IMPORT_FIELD_LABELS as LABELS } from '@tapsake/data/csv/importFields';
import { DELETED_USER_NAME } from '@tapsake/data/fields';

import { sendCsv } from '../sendCsv.ts';
import type { ExportOptions } from './ExportOptions.ts';

interface CheckoutExportRow {
  itemId: string | null;
  itemName: string;
  assetNumber: string | null;
  holderName: string | null;
  checkedOutAt: string;
  checkoutMethod: string;
  returnedAt: string | null;
  returnMethod: string | null;
}

// The join on org_id hides the current asset number of an item that was transferred away.
const CHECKOUT_EXPORT_SQL = `
  SELECT items.id AS "itemId", item_name AS "itemName", asset_number AS "assetNumber",
         users.display_name AS "holderName",
         checked_out_at AS "checkedOutAt", initcap(checkout_method) AS "checkoutMethod",
         returned_at AS "returnedAt", initcap(return_method) AS "returnMethod"
  FROM checkouts
  LEFT JOIN items ON items.id = checkouts.item_id AND items.org_id = checkouts.org_id
  LEFT JOIN users ON users.id = checkouts.holder_user_id
  WHERE checkouts.org_id = $1
  ORDER BY checked_out_at DESC, checkouts.id DESC`;

export function sendCheckoutExport(options: ExportOptions): Promise<void> {
  return sendCsv<CheckoutExportRow>(options.pool, options.response, {
    fileName: options.fileName,
    sql: CHECKOUT_EXPORT_SQL,
    parameters: [options.orgId],
    columns: {
      Item: (checkout) => checkout.itemName,
      [LABELS.assetNumber]: (checkout) => checkout.assetNumber,
      'Held by': (checkout) => checkout.holderName ?? DELETED_USER_NAME,
      'Checked out': (checkout) => options.formatTimestamp(checkout.checkedOutAt),
      'Checkout method': (checkout) => checkout.checkoutMethod,
      Returned: (checkout) => options.formatTimestamp(checkout.returnedAt),
      'Return method': (checkout) => checkout.returnMethod,
      [LABELS.id]: (checkout) => checkout.itemId,
    },
  });
}
