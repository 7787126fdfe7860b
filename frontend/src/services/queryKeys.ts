import {
  documentSchemas,
  operationContracts,
  type CollectionName,
  type OperationName,
} from '@super-delivery/domain';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

/** Each key starts with its kind and name, from which `getCachedDataSchema` derives its schema. */
export const queryKeys = {
  operation: (name: OperationName, input: unknown) => ['operation', name, input] as const,
  operationPages: (name: OperationName, input: unknown) => ['operationPages', name, input] as const,
  document: (name: CollectionName, id: string | null) => ['document', name, id] as const,
  documents: (name: CollectionName, query: unknown) => ['documents', name, query] as const,
  documentPages: (name: CollectionName, query: unknown) => ['documentPages', name, query] as const,
};

const contracts: Partial<Record<string, { output: z.ZodType }>> = operationContracts;
const collections: Partial<Record<string, z.ZodType>> = documentSchemas;

function createPagesSchema(pageSchema: z.ZodType) {
  return z.object({ pages: z.array(pageSchema).min(1), pageParams: z.array(z.unknown()) });
}

export function getCachedDataSchema([kind, name]: QueryKey): z.ZodType {
  const outputSchema = contracts[String(name)]?.output ?? z.never();
  const documentSchema = collections[String(name)] ?? z.never();
  switch (kind) {
    case 'operation':
      return outputSchema;
    case 'operationPages':
      return createPagesSchema(outputSchema);
    case 'document':
      return documentSchema.nullable();
    case 'documents':
      return z.array(documentSchema);
    case 'documentPages':
      return createPagesSchema(z.array(documentSchema));
    default:
      return z.never();
  }
}
