CREATE EXTENSION btree_gin;

-- The keys under which an item is indexed. Those of "Saw" are:
-- 'saw', 'aw', 'w'  The trigram at each position. A substring of one or two characters, which
--                   pg_trgm cannot look up, is a prefix of one of these.
-- 'NAME saw'        The name. Normalized text has no capitals, so no trigram starts like it.
-- COST keeps the planner from calling this for each row instead of using the index.
CREATE FUNCTION build_search_keys(sort_name text, search_text text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE STRICT COST 5000
  RETURN array_to_tsvector(
    ARRAY(SELECT substr(search_text, generate_series(1, length(search_text)), 3))
      || ('NAME ' || sort_name)
  );

CREATE FUNCTION quote_search_key(key text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT
  RETURN array_to_tsvector(ARRAY[key])::text;

-- Matches the items that have every trigram of search, except those whose name starts with search.
-- "Band 2" gives 'ban' & 'and' & '2':* & !'NAME band 2':*.
CREATE FUNCTION build_infix_query(search text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE STRICT
  RETURN (
    SELECT string_agg(
             quote_search_key(substr(word, start, 3)) || CASE WHEN length(word) < 3 THEN ':*' ELSE '' END,
             ' & '
           ) || ' & !' || quote_search_key('NAME ' || normalize_text(search)) || ':*'
    FROM regexp_split_to_table(normalize_text(search), '\s+') AS word,
         generate_series(1, greatest(length(word) - 2, 1)) AS start
    WHERE word <> ''
  )::tsquery;

-- Every search reads the whole pending list, so it is limited to 1 MB instead of 4 MB.
CREATE INDEX items_search_keys ON items
  USING gin (coalesce(org_id, owner_user_id), build_search_keys(sort_name, search_text))
  WITH (gin_pending_list_limit = 1024);
-- No plan depends on statistics of the keys, and building them makes ANALYZE several times slower.
ALTER INDEX items_search_keys ALTER COLUMN 2 SET STATISTICS 0;
