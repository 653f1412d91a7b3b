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
