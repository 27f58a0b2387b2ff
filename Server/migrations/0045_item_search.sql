CREATE EXTENSION btree_gin;

-- The keys under which an item is indexed. Those of "Saw" are:
-- 'saw', 'aw', 'w'  The trigram at each position. A substring of one or two characters, which
--                   pg_trgm cannot look up, is a prefix of one of these.
-- 'NAME saw'        The first 12 characters of the name. No trigram has capital letters.
-- COST keeps the planner from calling this for each row instead of using the index.
CREATE FUNCTION build_search_keys(sort_name text, search_text text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE STRICT COST 5000
  RETURN array_to_tsvector(
    ARRAY(SELECT substr(search_text, generate_series(1, length(search_text)), 3))
      || ('NAME ' || left(sort_name, 12))
  );

CREATE FUNCTION quote_search_key(key text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT
  RETURN array_to_tsvector(ARRAY[key])::text;

-- Requires the trigrams that cover each word of search, and excludes the items whose NAME key starts
-- with search. "Drill 2" gives 'dri' & 'ill' & '2':* & !'NAME drill 2':*.
CREATE FUNCTION build_infix_query(search text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE STRICT
  RETURN (
    SELECT string_agg(quote_search_key(key) || CASE WHEN length(key) < 3 THEN ':*' ELSE '' END, ' & ')
             || ' & !' || quote_search_key('NAME ' || normalize_text(search)) || ':*'
    FROM regexp_split_to_table(normalize_text(search), '\s+') AS word,
         generate_series(3, length(word) + 2, 3) AS end_position,
         right(left(word, end_position), 3) AS key
  )::tsquery;

-- Every search reads the whole pending list, so it is limited to 1 MB instead of 4 MB.
CREATE INDEX items_search_keys ON items
  USING gin (coalesce(org_id, owner_user_id), build_search_keys(sort_name, search_text))
  WITH (gin_pending_list_limit = 1024);
