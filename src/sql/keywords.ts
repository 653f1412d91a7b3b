function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The keywords that are highlighted. */
export const COMMON_KEYWORDS = createWordSet(`
  add all alter analyze and any as asc begin between by call cascade case cast check column commit concurrently conflict
  constraint create cross default delete desc disable distinct do drop else enable end except exists explain false fetch
  filter for foreign from full function grant group having if ilike in index inner insert intersect into is join key
  lateral left level like limit materialized merge not nothing null nulls offset on only or order outer over partition
  policy primary recursive references rename replace returning revoke right rollback row schema security select set show
  table then to trigger true truncate union unique update using vacuum values view when where window with
`);

export const TYPE_NAMES = createWordSet(`
  bigint bigserial bool boolean bytea char date decimal float4 float8 inet int int2 int4 int8 integer interval json jsonb
  numeric real serial smallint text time timestamp timestamptz uuid varchar
`);

export const FUNCTION_NAMES = createWordSet(`
  array_agg avg coalesce count date_trunc extract gen_random_uuid generate_series jsonb_agg jsonb_build_object length
  lower max min now nullif pg_size_pretty pg_total_relation_size round row_number string_agg sum to_char unnest upper
`);

/** The keywords of PostgreSQL 15 to 17 that are not valid as a name in every position. */
export const RESERVED_KEYWORDS = createWordSet(`
  all analyse analyze and any array as asc asymmetric authorization between bigint binary bit boolean both case cast char
  character check coalesce collate collation column concurrently constraint create cross current_catalog current_date
  current_role current_schema current_time current_timestamp current_user dec decimal default deferrable desc distinct do
  else end except exists extract false fetch float for foreign freeze from full grant greatest group grouping having ilike
  in initially inner inout int integer intersect interval into is isnull join json json_array json_arrayagg json_exists
  json_object json_objectagg json_query json_scalar json_serialize json_table json_value lateral leading least left like
  limit localtime localtimestamp merge_action national natural nchar none normalize not notnull null nullif numeric offset
  on only or order out outer overlaps overlay placing position precision primary real references returning right row
  select session_user setof similar smallint some substring symmetric system_user table tablesample then time timestamp to
  trailing treat trim true union unique user using values varchar variadic verbose when where window with xmlattributes
  xmlconcat xmlelement xmlexists xmlforest xmlnamespaces xmlparse xmlpi xmlroot xmlserialize xmltable
`);
