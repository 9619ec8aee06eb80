import { sql, type Column, type GetColumnData, type SQL } from 'drizzle-orm';

type Row<Columns extends Record<string, Column>> = {
  [Name in keyof Columns]: GetColumnData<Columns[Name]>;
};

/**
 * Selects `columns` of a left-joined table as one JSON value, which pg and
 * Drizzle decode faster than separate columns. The result is null if every
 * column is. No column may be a `bytea`.
 */
export function selectAsJson<Columns extends Record<string, Column>>(
  columns: Columns
): SQL<Row<Columns> | null> {
  const entries = Object.entries(columns);

  function decodeRow(values: unknown[]): Row<Columns> | null {
    if (values.every((value) => value === null)) return null;
    const row: Record<string, unknown> = {};
    entries.forEach(([name, column], index) => {
      const value = values[index];
      row[name] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row as Row<Columns>;
  }

  const columnList = sql.join(Object.values(columns), sql`, `);
  return sql`json_build_array(${columnList})`.mapWith(decodeRow);
}
