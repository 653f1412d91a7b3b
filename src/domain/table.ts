export type TableName = { schema: string; name: string };

export type TableKind = 'table' | 'partitionedTable' | 'foreignTable' | 'view' | 'materializedView';

/** Decides a column's input control, validation and filters. */
export type ColumnKind =
  | 'text'
  | 'integer'
  | 'decimal'
  | 'boolean'
  | 'json'
  | 'enum'
  | 'uuid'
  | 'date'
  | 'timestamp'
  | 'timestamptz'
  | 'other';

export type TableColumn = {
  name: string;
  /** The declared type, as `format_type` prints it. */
  type: string;
  nullable: boolean;
  default: string | null;
  isPk: boolean;
  kind: ColumnKind;
  /** The type below any domains. `baseTypeSchema` is absent for a built-in type. */
  baseType: string;
  baseTypeSchema?: string;
  isDomain: boolean;
  /** False if the type has no B-tree ordering, as json, xml and point. Such a column is compared as text. */
  isOrderable: boolean;
  isIdentity: boolean;
  /** True for generated and always-identity columns. */
  isGenerated: boolean;
  enumLabels: string[];
};

export type ForeignKey = { columnNames: string[]; referencedTable: TableName; referencedColumnNames: string[] };

export type TableSummary = {
  name: string;
  kind: TableKind;
  /** Null for a view, and before a table's first ANALYZE. */
  estRows: number | null;
  rlsEnabled: boolean;
};

type NamedDefinition = { name: string; definition: string };

export type TablePolicy = {
  name: string;
  command: string;
  roles: string[];
  isRestrictive: boolean;
  usingExpression?: string;
  checkExpression?: string;
};

export type TableInfo = TableName &
  TableSummary & {
    oid: number;
    /** Changes when the table is replaced, or when its columns or its key are altered. */
    signature: string;
    columns: TableColumn[];
    /** Non-null columns that are unique across the table and its children. Empty if there are none. */
    pagingKey: string[];
    foreignKeys: ForeignKey[];
    constraints: NamedDefinition[];
    indexes: NamedDefinition[];
    policies: TablePolicy[];
    triggerAndRuleNames: string[];
    /** The tables whose rows a DELETE here can delete or update, directly or through other tables. */
    deleteEffects: { tableName: string; isCascade: boolean }[];
  };

export const TABLE_KIND_LABELS: Record<TableKind, string> = {
  table: 'Table',
  partitionedTable: 'Partitioned',
  foreignTable: 'Foreign table',
  view: 'View',
  materializedView: 'Materialized view',
};

export function formatTableName({ schema, name }: TableName): string {
  return `${schema}.${name}`;
}

/** Returns the declared type with PostgreSQL's short aliases, such as `timestamptz`. */
export function formatColumnType({ type }: TableColumn): string {
  return type
    .replace(/^(timestamp|time)(\(\d\))? with time zone/, '$1tz$2')
    .replace(/^(timestamp|time)(\(\d\))? without time zone/, '$1$2')
    .replace(/^character varying/, 'varchar');
}

export function isBaseTable({ kind }: TableSummary): boolean {
  return kind === 'table' || kind === 'partitionedTable';
}

export function hasPrimaryKey(table: TableInfo): boolean {
  return table.columns.some((column) => column.isPk);
}

export function isNumericColumn({ kind }: TableColumn): boolean {
  return kind === 'integer' || kind === 'decimal';
}

export function getColumn(table: TableInfo, columnName: string): TableColumn {
  const column = table.columns.find(({ name }) => name === columnName);
  if (column === undefined) {
    throw new RangeError(`${formatTableName(table)} has no column "${columnName}"`);
  }
  return column;
}
