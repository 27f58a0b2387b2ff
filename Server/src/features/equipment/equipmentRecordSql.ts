const MANUALS_SQL = `
  SELECT coalesce(json_agg(json_build_object(
    'id', manuals.id,
    'name', files.name,
    'byteCount', files.byte_count,
    'url', '/api/items/' || manuals.item_id || '/manuals/' || manuals.id
  ) ORDER BY files.created_at, manuals.id), '[]')
  FROM manuals JOIN files ON files.id = manuals.file_id
  WHERE manuals.item_id = items.id`;

/** An expression for the `EquipmentRecord` of a row of `items`. */
export const EQUIPMENT_RECORD_SQL = `(
  SELECT json_build_object(
    'installDate', install_date,
    'warrantyEnd', warranty_end,
    'nextInspection', next_inspection,
    'serviceEntryCount', (SELECT count(*) FROM service_entries WHERE item_id = items.id),
    'manuals', (${MANUALS_SQL}))
  FROM (SELECT items.id AS item_id) AS item LEFT JOIN equipment_records USING (item_id))`;
