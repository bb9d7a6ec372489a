import { createLazyGetter } from '@shared/lazy';
import { parseProcedureTable, type ProcedureRow } from './parseProcedureTable';
import { PROCEDURE_TABLES, type ProcedureTableName } from './procedureTables';
import type { Procedure } from './types';

const getRowsByTable = createLazyGetter(
  () =>
    new Map(
      Object.entries(PROCEDURE_TABLES).map(([name, table]) => [name, parseProcedureTable(table)]),
    ),
);

const getProceduresById = createLazyGetter(() => {
  const rows = [...getRowsByTable().values()].flat();
  const proceduresById = new Map<string, Procedure>();
  for (const { id, definition } of rows) {
    if (definition) proceduresById.set(id, { ...definition, variantIds: [] });
  }
  for (const { id, parentId } of rows) {
    if (parentId) proceduresById.get(parentId)?.variantIds.push(id);
  }
  return proceduresById;
});

export const listProcedures: () => readonly Procedure[] = createLazyGetter(() => [
  ...getProceduresById().values(),
]);

export function getProcedure(procedureId: string): Procedure {
  const procedure = getProceduresById().get(procedureId);
  if (!procedure) throw new Error(`Unknown procedureId "${procedureId}".`);
  return procedure;
}

export function listTableRows(tableName: ProcedureTableName): ProcedureRow[] {
  return getRowsByTable().get(tableName) ?? [];
}

/** Returns `procedure` followed by its variants at every depth. */
export function listWithVariants(procedure: Procedure): Procedure[] {
  return [procedure, ...procedure.variantIds.map(getProcedure).flatMap(listWithVariants)];
}

/** Returns the names and synonyms of `procedure`. */
export function listNames({ names, synonyms }: Procedure): string[] {
  return [names.en, names.cs, names.sk, ...synonyms];
}

/** Returns the names, synonyms and abbreviations of `procedure`. */
export function listTerms(procedure: Procedure): string[] {
  return [...listNames(procedure), ...procedure.abbreviations];
}
